import { findRegion, MAX_INTEREST_COUNT } from "@softspoken/domain";
import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { BackHandler, View } from "react-native";
import { Button } from "../../components/ui/Button";
import { DoubleTapGuard } from "../../components/ui/DoubleTapGuard";
import { FadeIn } from "../../components/ui/FadeIn";
import { PageTitle } from "../../components/ui/PageTitle";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { TopBar } from "../../components/ui/TopBar";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { NarratorPicker } from "../player/NarratorPicker";
import { useSaveSettings, useSetting } from "../settings/useSettings";
import { ChangeAccountSheet } from "./ChangeAccountSheet";
import { InterestPicker } from "./InterestPicker";
import { RegionPicker } from "./RegionPicker";
import { StepIndicator } from "./StepIndicator";

const STEP_NAMES = ["Interests", "Region", "Narrator"] as const;

export function SetupScreen(): ReactNode {
  const saveSettings = useSaveSettings();
  const [stepIndex, setStepIndex] = useState(0);
  const [interests, setInterests] = useState(useSetting("interests"));
  const [regionCode, setRegionCode] = useState(useSetting("regionCode"));
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const hasInterests = interests.length > 0;
  const region = findRegion(regionCode);

  useAnnouncement(`Step ${stepIndex + 1} of ${STEP_NAMES.length}`);
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        if (stepIndex > 0) setStepIndex(stepIndex - 1);
        return stepIndex > 0;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const showPreviousStep = (): void =>
    stepIndex > 0 ? setStepIndex(stepIndex - 1) : setIsConfirmingSignOut(true);
  const finishSetup = (): void =>
    void saveSettings({ interests, regionCode, onboardedAt: new Date().toISOString() });

  function skipRegion(): void {
    setRegionCode(null);
    showNextStep();
  }

  const steps = [
    {
      title: "What do you want to keep up with?",
      subtitle: `Pick 1 to ${MAX_INTEREST_COUNT}. You can change these later.`,
      content: <InterestPicker interests={interests} onChange={setInterests} />,
      status: hasInterests
        ? `${interests.length} of ${MAX_INTEREST_COUNT} chosen`
        : "Choose at least one to continue",
      action: <Button label="Next" isDisabled={!hasInterests} onPress={showNextStep} />,
    },
    {
      title: "Where is local for you?",
      subtitle: "For nearby stories and the weather. We never ask for your exact location.",
      content: <RegionPicker regionCode={regionCode} onChange={setRegionCode} />,
      status: region && `${region.name} chosen`,
      action: (
        <View className="flex-row gap-3">
          <Button label="Skip" variant="secondary" className="flex-1" onPress={skipRegion} />
          <Button label="Next" className="flex-1" isDisabled={!region} onPress={showNextStep} />
        </View>
      ),
    },
    {
      title: "Who should read to\u00a0you?",
      subtitle: "Tap play to hear five seconds.",
      content: <NarratorPicker />,
      status: hasInterests
        ? !region && "No region for now. You can add one in Settings."
        : "Choose at least one interest in step 1 to finish",
      action: <Button label="Finish" isDisabled={!hasInterests} onPress={finishSetup} />,
    },
  ] as const;
  const step = steps[stepIndex] ?? steps[0];

  return (
    <Screen
      key={stepIndex}
      header={
        <TopBar onBack={showPreviousStep}>
          <StepIndicator stepNames={STEP_NAMES} stepIndex={stepIndex} onSelect={setStepIndex} />
        </TopBar>
      }
      footer={
        <>
          {step.status && (
            <Text variant="caption" color="textMuted" className="text-center">
              {step.status}
            </Text>
          )}
          <View>
            {step.action}
            <DoubleTapGuard />
          </View>
        </>
      }
    >
      <FadeIn>
        <PageTitle title={step.title}>{step.subtitle}</PageTitle>
        {step.content}
      </FadeIn>
      {isConfirmingSignOut && <ChangeAccountSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </Screen>
  );
}
