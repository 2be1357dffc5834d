import type { ReactNode } from "react";
import { NarratorPicker } from "../player/NarratorPicker";
import { PreferenceEditor } from "./PreferenceEditor";

export function NarratorScreen(): ReactNode {
  return (
    <PreferenceEditor
      title="Narrator"
      description="Choose who reads to you. Tap play to hear a few seconds of each voice."
    >
      <NarratorPicker />
    </PreferenceEditor>
  );
}
