import { useState, type ReactNode } from "react";
import { Button } from "../../components/ui/Button";
import { ModalSheet } from "../../components/ui/ModalSheet";
import { useAccountStore } from "../../session/AccountContext";
import { useSession } from "../../session/SessionContext";
import { SheetHeading } from "./SheetHeading";

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const accountStore = useAccountStore();
  const { email } = useSession();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function handleSignOut(): void {
    setIsSigningOut(true);
    void accountStore.getState().signOut();
  }

  return (
    <ModalSheet
      label="Sign out"
      onClose={onClose}
      footer={
        <>
          <Button label="Yes, sign out" isLoading={isSigningOut} onPress={handleSignOut} />
          <Button
            variant="quiet"
            label="Stay signed in"
            isDisabled={isSigningOut}
            onPress={onClose}
          />
        </>
      }
    >
      <SheetHeading icon="log-out-outline" accent="accentGray" title="Sign out?">
        Your history stays on this phone, hidden from other accounts. It will be here when you sign
        in again as {email}.
      </SheetHeading>
    </ModalSheet>
  );
}
