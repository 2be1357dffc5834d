import { emailSchema } from "@softspoken/domain";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Landscape } from "../../components/brand/Landscape";
import { Logo } from "../../components/brand/Logo";
import { Banner, type BannerProps } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { KeyboardAvoider } from "../../components/ui/KeyboardAvoider";
import { Text } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";
import { useOverflowDivider } from "../../components/ui/useOverflowDivider";
import { useAccountStore } from "../../session/AccountContext";
import type { SignOutReason } from "../../session/accountStore";
import { useSignInRequest } from "./useSignInRequest";

const INVALID_EMAIL_MESSAGE = "Enter an email address like name@example.com.";

const SIGN_OUT_NOTICES: Record<SignOutReason, BannerProps | null> = {
  signedOut: null,
  revoked: {
    icon: "key-outline",
    title: "Please sign in again",
    message: "Your history is still on this phone.",
  },
  accountDeleted: {
    icon: "checkmark-circle-outline",
    accent: "primary",
    title: "Your account and data were deleted",
  },
  phoneErased: {
    icon: "checkmark-circle-outline",
    accent: "primary",
    title: "Your data was erased from this phone",
    message: "To delete the account too, sign in again when you’re connected.",
  },
};

export function WelcomeScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { dividerClass, scrollProps } = useOverflowDivider();
  const { signOutReason, requestCode } = useStore(useAccountStore());
  const { pendingName, error, clearError, runRequest } = useSignInRequest<"send">();
  const [typedEmail, setTypedEmail] = useState("");
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);
  const notice = signOutReason && SIGN_OUT_NOTICES[signOutReason];

  function changeEmail(text: string): void {
    setTypedEmail(text);
    setIsEmailInvalid(false);
    clearError();
  }

  function submitEmail(): void {
    const email = emailSchema.safeParse(typedEmail).data;
    setIsEmailInvalid(email === undefined);
    if (email === undefined) return;
    // Android sends no event for a keyboard that stays open, so the next screen would not avoid it.
    Keyboard.dismiss();
    runRequest("send", async () => {
      await requestCode(email);
      router.navigate("/code");
    });
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <KeyboardAvoider>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerClassName="grow"
          {...scrollProps}
        >
          <View className="grow" style={{ minHeight: insets.top + 140 }}>
            <Landscape accent="primary" />
            <View
              className="absolute inset-x-7 bottom-12 flex-row items-center justify-between"
              style={{ top: insets.top + 12 }}
            >
              <Logo width={160} />
              <View className="aspect-square h-[40%] max-h-[104px] rounded-full bg-illustrationAccent" />
            </View>
          </View>
          <View className="gap-2 px-gutter pb-4 pt-5">
            <Text variant="overline" color="primary">
              Softspoken
            </Text>
            <Text role="heading" variant="title">
              The news, in a tone you can take today.
            </Text>
            <Text color="textMuted">
              Tell us how you feel. We soften the wording and check the names, numbers, dates and
              quotes.
            </Text>
          </View>
        </ScrollView>
        <View className={`gap-3 px-gutter pb-4 pt-2 ${dividerClass}`}>
          {notice && <Banner {...notice} />}
          <TextField
            label="Email address"
            icon="mail-outline"
            value={typedEmail}
            onChangeText={changeEmail}
            onSubmitEditing={submitEmail}
            error={isEmailInvalid ? INVALID_EMAIL_MESSAGE : error?.message}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
          <Button
            label={error ? "Try again" : "Email me a code"}
            isLoading={pendingName !== null}
            onPress={submitEmail}
          />
          <Text variant="caption" color="textMuted" className="text-center">
            No password. Your history stays on this phone.
          </Text>
        </View>
      </KeyboardAvoider>
    </View>
  );
}
