import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { IconBadge } from "../../components/ui/IconBadge";
import type { IconName } from "../../components/ui/Icon";
import { ListGroup } from "../../components/ui/ListGroup";
import { ModalSheet } from "../../components/ui/ModalSheet";
import { Text } from "../../components/ui/Text";
import { MESSAGES } from "../../messages";
import { getErrorCode, type ApiErrorCode } from "../../services/ApiError";
import { useAccountStore } from "../../session/AccountContext";
import { usePremiumExpiry } from "../paywall/useEntitlement";
import { SheetHeading } from "./SheetHeading";

/** The confirm button can appear under the row that opened the sheet, where a double tap lands. */
const CONFIRMATION_DELAY_MS = 700;

const DELETED_ITEMS: { icon: IconName; label: string }[] = [
  { icon: "person-outline", label: "Your account and plan" },
  { icon: "analytics-outline", label: "Check-ins, reflections and reading history" },
  { icon: "newspaper-outline", label: "Settings, saved stories and narrations" },
];

const FAILURE_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  unreachable: MESSAGES.unreachable,
  rate_limited: MESSAGES.busy,
};

/** A successful deletion or erasure ends the session, which unmounts this sheet. */
export function DeleteDataSheet({ onClose }: { onClose: () => void }): ReactNode {
  const accountStore = useAccountStore();
  const [pendingAction, setPendingAction] = useState<"delete" | "erase" | null>(null);
  const [errorCode, setErrorCode] = useState<ApiErrorCode | null>(null);
  const [canConfirm, setCanConfirm] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCanConfirm(true), CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  async function handleDelete(): Promise<void> {
    setPendingAction("delete");
    try {
      await accountStore.getState().deleteAccount();
    } catch (error) {
      setErrorCode(getErrorCode(error));
      setPendingAction(null);
    }
  }

  function handleErase(): void {
    setPendingAction("erase");
    void accountStore.getState().erasePhoneData();
  }

  function handleClose(): void {
    if (pendingAction === null) onClose();
  }

  const deleteLabel = errorCode ? "Try again" : "Delete everything";
  return (
    <ModalSheet
      label="Delete all my data"
      onClose={handleClose}
      footer={
        <>
          {/* Above the retry, so that a second tap on "Delete everything" cannot land on it. */}
          {errorCode && (
            <Button
              variant="secondary"
              icon="trash-outline"
              label="Erase this phone’s data only"
              isLoading={pendingAction === "erase"}
              isDisabled={pendingAction === "delete"}
              onPress={handleErase}
            />
          )}
          <Button
            variant="danger"
            label={pendingAction === "delete" ? "Deleting your data" : deleteLabel}
            isLoading={pendingAction === "delete"}
            isDisabled={!canConfirm || pendingAction === "erase"}
            onPress={() => void handleDelete()}
          />
          <Button
            variant="quiet"
            label={errorCode ? "Not now" : "Keep my data"}
            isDisabled={pendingAction !== null}
            onPress={handleClose}
          />
        </>
      }
    >
      <View className="gap-4">
        {errorCode ? <DeletionFailure errorCode={errorCode} /> : <DeletionSummary />}
      </View>
    </ModalSheet>
  );
}

function DeletionSummary(): ReactNode {
  const hasSubscription = usePremiumExpiry() !== null;
  return (
    <>
      <SheetHeading icon="trash-outline" accent="accentRed" title="Delete all your data?">
        This can’t be undone. To keep a copy of your history, export it first.
      </SheetHeading>
      <ListGroup>
        {DELETED_ITEMS.map(({ icon, label }) => (
          <View key={label} className="flex-row items-center gap-3 py-2.5">
            <IconBadge icon={icon} accent="accentGray" size={32} />
            <Text variant="smallMedium" className="flex-1">
              {label}
            </Text>
          </View>
        ))}
      </ListGroup>
      {hasSubscription && (
        <Banner
          icon="storefront-outline"
          message="This doesn’t cancel your subscription. Cancel it first, under Manage."
        />
      )}
    </>
  );
}

/** A lost response leaves the account's state unknown, so the wording claims neither result. */
function DeletionFailure({ errorCode }: { errorCode: ApiErrorCode }): ReactNode {
  return (
    <>
      <SheetHeading
        icon="cloud-offline-outline"
        accent="accentAmber"
        title="We couldn’t confirm the deletion"
      >
        {FAILURE_MESSAGES[errorCode] ?? "Something went wrong. Please try again."}
      </SheetHeading>
      <Banner
        icon="phone-portrait-outline"
        accent="accentGray"
        title="Nothing on this phone has been erased"
        message="You can erase it for good now and sign out. That won’t delete your account: sign in later to finish."
      />
    </>
  );
}
