import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useAccountStore } from "../../session/AccountContext";
import { SessionContext } from "../../session/SessionContext";
import { useSetting } from "../settings/useSettings";
import { UnreadableDataNotice } from "./UnreadableDataNotice";

const SHEET_ROUTES = [
  "details/[articleId]",
  "reflect/[articleId]",
  "entry/[entryId]",
  "player",
  "support",
];
const SHEET_OPTIONS = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
} as const;
const MODAL_OPTIONS = { presentation: "fullScreenModal" } as const;

export function ReaderLayout(): ReactNode {
  const session = useStore(useAccountStore(), (state) => state.session);
  if (session === null) return null;
  return (
    <SessionContext key={session.uid} value={session}>
      <ReaderStack />
      <UnreadableDataNotice />
    </SessionContext>
  );
}

function ReaderStack(): ReactNode {
  const isOnboarded = useSetting("onboardedAt") !== null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
        <Stack.Screen name="article/[articleId]" />
        <Stack.Screen name="preferences/interests" />
        <Stack.Screen name="preferences/region" />
        <Stack.Screen name="preferences/muted-words" />
        <Stack.Screen name="preferences/narrator" />
        <Stack.Screen name="about" />
        <Stack.Screen name="check-in" options={MODAL_OPTIONS} />
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
    </Stack>
  );
}
