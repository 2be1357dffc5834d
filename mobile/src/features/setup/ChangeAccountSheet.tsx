import type { ReactNode } from "react";
import { Button } from "../../components/ui/Button";
import { ModalSheet } from "../../components/ui/ModalSheet";
import { Text } from "../../components/ui/Text";
import { useAccountStore } from "../../session/AccountContext";
import { useSession } from "../../session/SessionContext";

export function ChangeAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { email } = useSession();
  const { signOut } = useAccountStore().getState();
  return (
    <ModalSheet
      label="Use a different email?"
      onClose={onClose}
      footer={
        <>
          <Button label="Keep setting up" onPress={onClose} />
          <Button label="Sign out" variant="secondary" onPress={() => void signOut()} />
        </>
      }
    >
      <Text role="heading" variant="headline">
        Use a different email?
      </Text>
      <Text color="textMuted" className="pt-2">
        You’re signed in as {email}.
      </Text>
    </ModalSheet>
  );
}
