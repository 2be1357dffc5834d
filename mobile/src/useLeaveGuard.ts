import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";

export interface LeavePrompt {
  /** Resumes the navigation that was blocked. */
  confirm: () => void;
  cancel: () => void;
}

/** Blocks leaving the screen while `isEnabled`. Returns a prompt while an attempt awaits an answer. */
export function useLeaveGuard(isEnabled: boolean): LeavePrompt | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    blockedAction && {
      confirm: () => navigation.dispatch(blockedAction),
      cancel: () => setBlockedAction(null),
    }
  );
}
