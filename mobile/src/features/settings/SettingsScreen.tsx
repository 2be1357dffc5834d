import { findRegion, NARRATORS, type Settings } from "@softspoken/domain";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { ListGroup, SectionLabel } from "../../components/ui/ListGroup";
import { ListRow, SwitchRow } from "../../components/ui/ListRow";
import { PageTitle } from "../../components/ui/PageTitle";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl, type Segment } from "../../components/ui/SegmentedControl";
import { useSession } from "../../session/SessionContext";
import { useDataTransfer } from "../history/useDataTransfer";
import { useNarratorId } from "../player/usePlayer";
import { DeleteDataSheet } from "./DeleteDataSheet";
import { PlanCard } from "./PlanCard";
import { SignOutSheet } from "./SignOutSheet";
import { useSaveSettings, useSetting } from "./useSettings";

const THEME_SEGMENTS: Segment<Settings["theme"]>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function SettingsScreen(): ReactNode {
  const { entitlement } = useSession();

  // A tab stays mounted, so the plan and the usage are refreshed on each visit.
  useFocusEffect(
    useCallback(() => void entitlement.getState().refreshEntitlement(), [entitlement]),
  );

  return (
    <Screen isInTab>
      <PageTitle title="Settings" />
      <PlanCard />
      <FeedSection />
      <ListeningSection />
      <AppearanceSection />
      <DataSection />
      <HelpSection />
      <AccountSection />
    </Screen>
  );
}

function FeedSection(): ReactNode {
  const interestCount = useSetting("interests").length;
  const region = findRegion(useSetting("regionCode"));
  const mutedWordCount = useSetting("mutedWords").length;
  return (
    <>
      <SectionLabel>Your feed</SectionLabel>
      <ListGroup>
        <ListRow
          icon="grid-outline"
          accent="accentGreen"
          label="Interests"
          value={`${interestCount} chosen`}
          onPress={() => router.navigate("/preferences/interests")}
        />
        <ListRow
          icon="location-outline"
          accent="accentBlue"
          label="Region"
          value={region?.name ?? "Not set"}
          onPress={() => router.navigate("/preferences/region")}
        />
        <ListRow
          icon="eye-off-outline"
          accent="accentPurple"
          label="Muted words"
          value={mutedWordCount > 0 ? String(mutedWordCount) : "None"}
          onPress={() => router.navigate("/preferences/muted-words")}
        />
      </ListGroup>
    </>
  );
}

function ListeningSection(): ReactNode {
  const narrator = NARRATORS[useNarratorId()];
  const isBackgroundAudioOn = useSetting("backgroundAudio");
  const saveSettings = useSaveSettings();
  return (
    <>
      <SectionLabel>Listening</SectionLabel>
      <ListGroup>
        <ListRow
          icon="mic-outline"
          accent="accentTeal"
          label="Narrator"
          value={narrator.name}
          onPress={() => router.navigate("/preferences/narrator")}
        />
        <SwitchRow
          icon="headset-outline"
          accent="accentAmber"
          label="Background audio"
          isOn={isBackgroundAudioOn}
          onChange={(backgroundAudio) => void saveSettings({ backgroundAudio })}
        />
      </ListGroup>
    </>
  );
}

function AppearanceSection(): ReactNode {
  const selectedTheme = useSetting("theme");
  const saveSettings = useSaveSettings();
  return (
    <>
      <SectionLabel>Appearance</SectionLabel>
      <SegmentedControl
        label="Theme"
        segments={THEME_SEGMENTS}
        value={selectedTheme}
        onChange={(theme) => void saveSettings({ theme })}
      />
    </>
  );
}

function DataSection(): ReactNode {
  const { exportData, importData } = useDataTransfer();
  return (
    <>
      <SectionLabel>Your data</SectionLabel>
      <ListGroup>
        <ListRow
          icon="share-outline"
          accent="accentGray"
          label="Export my data"
          description="Save your history as a file"
          onPress={exportData}
        />
        <ListRow
          icon="download-outline"
          accent="accentGray"
          label="Import"
          description="Add history from an export"
          onPress={importData}
        />
      </ListGroup>
    </>
  );
}

function HelpSection(): ReactNode {
  return (
    <>
      <SectionLabel>Help</SectionLabel>
      <ListGroup>
        <ListRow
          icon="heart-outline"
          accent="accentTeal"
          label="Someone to talk to"
          onPress={() => router.navigate("/support")}
        />
        <ListRow
          icon="information-circle-outline"
          accent="accentBlue"
          label="About and privacy"
          onPress={() => router.navigate("/about")}
        />
      </ListGroup>
    </>
  );
}

function AccountSection(): ReactNode {
  const [openSheet, setOpenSheet] = useState<"signOut" | "deleteData" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          accent="accentGray"
          label="Sign out"
          onPress={() => setOpenSheet("signOut")}
        />
        <ListRow
          icon="trash-outline"
          accent="accentRed"
          label="Delete all my data"
          onPress={() => setOpenSheet("deleteData")}
        />
      </ListGroup>
      {openSheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
      {openSheet === "deleteData" && <DeleteDataSheet onClose={closeSheet} />}
    </>
  );
}
