import type { NarratorId } from "@softspoken/domain";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Landscape } from "../../components/brand/Landscape";
import { Logo } from "../../components/brand/Logo";
import { NARRATOR_ACCENTS } from "./narrators";

/** The height of the rest of the sheet, with a three-line headline, and of the gap above it. */
const RESERVED_HEIGHT = 520;
const MIN_HEIGHT = 88;
const MAX_HEIGHT = 240;

/** Takes only the height that the controls leave, and renders nothing when that is too little. */
export function Artwork({ narratorId }: { narratorId: NarratorId }): ReactNode {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = windowHeight - insets.top - insets.bottom - RESERVED_HEIGHT * fontScale;
  if (freeHeight < MIN_HEIGHT) return null;

  const height = Math.min(MAX_HEIGHT, freeHeight);
  const accent = NARRATOR_ACCENTS[narratorId];
  return (
    <View
      testID="player-artwork"
      className="mb-5 items-center justify-center overflow-hidden rounded-sheet pb-5"
      style={{ height }}
    >
      <Landscape
        accent={accent}
        hasForeground={false}
        sun={{ size: 20 + height / 9, top: height / 7, right: 28 }}
      />
      <View>
        <Logo width={70 + height / 3} color={accent} />
      </View>
    </View>
  );
}
