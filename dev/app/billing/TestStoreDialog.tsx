import type { ReactNode } from "react";
import { Modal, Platform, ScrollView, StyleSheet, useColorScheme, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { useStore } from "zustand";
import { Button } from "../../../mobile/src/components/ui/Button";
import { Card } from "../../../mobile/src/components/ui/Card";
import { IconBadge } from "../../../mobile/src/components/ui/IconBadge";
import { Text } from "../../../mobile/src/components/ui/Text";
import { PLAN_WORDING } from "../../../mobile/src/features/paywall/paywallWording";
import { Theme } from "../../../mobile/src/theme/Theme";
import { purchasePromptStore, type PurchasePrompt } from "./purchasePrompt";

/** Stands in for the store's purchase sheet. It renders outside the app's providers. */
export function TestStoreDialog(): ReactNode {
  const prompt = useStore(purchasePromptStore);
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  if (prompt === null) return null;

  const content = (
    <Theme scheme={scheme}>
      <View className="absolute inset-0 bg-scrim/50" />
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <PurchaseCard {...prompt} />
      </ScrollView>
    </Theme>
  );

  // iOS cannot present a Modal from the root view controller while that presents the Paywall.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => prompt.submitChoice("cancel")}
    >
      {content}
    </Modal>
  );
}

function PurchaseCard({ plan, submitChoice }: PurchasePrompt): ReactNode {
  const { name, period } = PLAN_WORDING[plan.id];
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconBadge icon="flask-outline" accent="accentBlue" size={48} />
        <Text role="heading" variant="overline" color="accentBlue">
          Test store
        </Text>
        <Text variant="headline" style={styles.centeredText}>
          {plan.price} a {period}
        </Text>
        <Text variant="small" color="textMuted" style={styles.centeredText}>
          Softspoken Premium, {name}.{"\n"}No money changes hands.
        </Text>
      </View>
      <Button label="Confirm purchase" onPress={() => submitChoice("confirm")} />
      <Button
        variant="secondary"
        size="small"
        label="Buy and expire in a minute"
        onPress={() => submitChoice("expireSoon")}
      />
      <Button
        variant="secondary"
        size="small"
        label="Simulate a failure"
        onPress={() => submitChoice("fail")}
      />
      <Button variant="quiet" size="small" label="Cancel" onPress={() => submitChoice("cancel")} />
    </Card>
  );
}

// Tailwind generates only the classes that mobile/src uses, so this layout is a StyleSheet.
const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: "center", padding: 28 },
  card: { gap: 8, padding: 20, paddingBottom: 12 },
  summary: { alignItems: "center", gap: 8, paddingBottom: 12 },
  centeredText: { textAlign: "center" },
});
