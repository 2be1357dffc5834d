import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@softspoken/domain";
import { Redirect } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "../../components/ui/Button";
import { FieldError } from "../../components/ui/FieldError";
import { IconBadge } from "../../components/ui/IconBadge";
import { PageTitle } from "../../components/ui/PageTitle";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { showToast } from "../../components/ui/Toast";
import { TopBar } from "../../components/ui/TopBar";
import { goBack } from "../../navigation";
import { useAccountStore } from "../../session/AccountContext";
import type { SentCode } from "../../session/accountStore";
import { CodeField } from "./CodeField";
import { useResendCountdown } from "./useResendCountdown";
import { useSignInRequest } from "./useSignInRequest";

export function CodeScreen(): ReactNode {
  const sentCode = useStore(useAccountStore(), (state) => state.sentCode);
  return sentCode ? <CodeForm {...sentCode} /> : <Redirect href="/welcome" />;
}

function CodeForm({ email, sentAtMs }: SentCode): ReactNode {
  const { signIn, requestCode } = useAccountStore().getState();
  const { pendingName, error, clearError, runRequest } = useSignInRequest<"verify" | "resend">();
  const remainingSeconds = useResendCountdown(sentAtMs);
  const [code, setCode] = useState("");

  function submitCode(completeCode: string): void {
    runRequest("verify", () => signIn(email, completeCode));
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code || pendingName !== null) return;
    setCode(nextCode);
    clearError();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    runRequest("resend", async () => {
      await requestCode(email);
      setCode("");
      showToast("We sent a new code.");
    });
  }

  const isCodeRejected = error !== null && error.remedy !== "retry";
  const isComplete = code.length === CODE_LENGTH;
  return (
    <Screen
      header={<TopBar />}
      footer={
        <Button
          label={error?.remedy === "retry" && isComplete ? "Try again" : "Continue"}
          isDisabled={!isComplete || isCodeRejected}
          isLoading={pendingName === "verify"}
          onPress={() => submitCode(code)}
        />
      }
    >
      <View className="pb-5 pt-2">
        <IconBadge icon="mail-open-outline" size={56} />
      </View>
      <PageTitle title="Check your email">
        We sent a {CODE_LENGTH}-digit code to <Text variant="bodyStrong">{email}</Text>. It works
        for {CODE_LIFETIME_MINUTES} minutes.
      </PageTitle>
      <View className="gap-3">
        <CodeField code={code} onChange={changeCode} isInvalid={isCodeRejected} />
        {error && <FieldError message={error.message} />}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 pt-3">
        {remainingSeconds > 0 ? (
          <Text variant="small" color="textMuted">
            Send a new code in 0:{String(remainingSeconds).padStart(2, "0")}
          </Text>
        ) : (
          <Button
            label="Send a new code"
            variant="link"
            size="small"
            isLoading={pendingName === "resend"}
            onPress={resendCode}
          />
        )}
        <Button label="Change address" variant="link" size="small" onPress={goBack} />
      </View>
    </Screen>
  );
}
