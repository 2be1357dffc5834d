import type { MoodEntry } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "../../components/ui/EmptyState";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { goBack } from "../../navigation";
import { EntryFormFooter } from "./EntryFormFooter";
import { useEntryForm } from "./useEntryForm";

interface EntrySheetProps {
  title: string;
  subtitle: string;
  hasUnsavedText: boolean;
  /** Null while no mood is chosen. */
  saveEntry: (() => Promise<MoodEntry>) | null;
  children: ReactNode;
}

/** A sheet that writes one entry from the fields in `children`. */
export function EntrySheet({
  title,
  subtitle,
  hasUnsavedText,
  saveEntry,
  children,
}: EntrySheetProps): ReactNode {
  const form = useEntryForm({ hasUnsavedText });
  return (
    <Sheet
      label={title}
      onClose={goBack}
      footer={<EntryFormFooter form={form} saveLabel="Save" saveEntry={saveEntry} />}
    >
      <View className="gap-1.5 pb-4">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {children}
    </Sheet>
  );
}

/** Replaces an EntrySheet whose link names a story or an entry that is gone. */
export function NotFoundSheet({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Sheet label={title} onClose={goBack}>
      <EmptyState
        icon="leaf-outline"
        title={title}
        message={message}
        action={{ label: "Go back", onPress: goBack }}
      />
    </Sheet>
  );
}
