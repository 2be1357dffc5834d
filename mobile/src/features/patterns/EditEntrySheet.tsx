import {
  getEntryText,
  parseCheckInDraft,
  parseReflectionDraft,
  type CheckIn,
  type CheckInDraft,
  type Reflection,
  type ReflectionDraft,
} from "@softspoken/domain";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useSession } from "../../session/SessionContext";
import { useFormatTime } from "../../useFormatTime";
import { CheckInFields } from "../checkIn/CheckInFields";
import { EntrySheet, NotFoundSheet } from "../history/EntrySheet";
import { ReflectionFields } from "../reflection/ReflectionFields";
import { describeEntryTime } from "./descriptions";
import { useToday } from "./useToday";

export function EditEntrySheet(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entry = useStore(useSession().history, ({ entries }) =>
    entries.find(({ id }) => id === entryId),
  );
  if (entry?.source === "checkin") return <EditCheckInForm checkIn={entry} />;
  if (entry?.source === "reflection") return <EditReflectionForm reflection={entry} />;
  return (
    <NotFoundSheet title="That entry isn’t here" message="Your entries are listed in Patterns." />
  );
}

function EditCheckInForm({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { updateEntry } = useSession().history.getState();
  const savedText = getEntryText(checkIn);
  const [draft, setDraft] = useState<CheckInDraft>({
    preset: checkIn.preset,
    text: savedText,
    intensity: checkIn.intensity,
  });
  const mood = parseCheckInDraft(draft);
  return (
    <EntrySheet
      title="Edit check-in"
      subtitle={describeEntryTime(checkIn, useToday(), useFormatTime())}
      hasUnsavedText={draft.text.trim() !== savedText}
      saveEntry={mood && (() => updateEntry({ ...checkIn, ...mood }))}
    >
      <CheckInFields isCompact draft={draft} onChange={setDraft} />
    </EntrySheet>
  );
}

function EditReflectionForm({ reflection }: { reflection: Reflection }): ReactNode {
  const { updateEntry } = useSession().history.getState();
  const savedText = getEntryText(reflection);
  const [draft, setDraft] = useState<ReflectionDraft>({
    preset: reflection.preset,
    text: savedText,
  });
  const answer = parseReflectionDraft(draft);
  return (
    <EntrySheet
      title="Edit reflection"
      subtitle={`After: ${reflection.headline}`}
      hasUnsavedText={draft.text.trim() !== savedText}
      saveEntry={answer && (() => updateEntry({ ...reflection, ...answer }))}
    >
      <ReflectionFields draft={draft} onChange={setDraft} />
    </EntrySheet>
  );
}
