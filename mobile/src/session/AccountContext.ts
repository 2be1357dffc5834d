import { createRequiredContext } from "../createRequiredContext";
import type { AccountStore } from "./accountStore";

export const [AccountContext, useAccountStore] =
  createRequiredContext<AccountStore>("AccountContext");
