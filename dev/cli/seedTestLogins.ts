import { initializeApp } from "firebase-admin/app";
import { findOrCreateUid } from "../../functions/src/auth/accounts";
import type { Environment } from "../../functions/src/config";
import { createAdapters } from "../../functions/src/createAdapters";
import { setPlan } from "../../functions/src/entitlement/setPlan";
import { resolveOptions } from "../../functions/src/options";
import { PROJECT_ID } from "../addresses";
import { FREE_LOGIN_EMAIL, PREMIUM_LOGIN_EMAIL, SAMPLE_HISTORY_DISPLAY_NAME } from "../testLogins";
import { EMULATOR_ENVIRONMENT } from "./emulators";

/** Creates the two test accounts. They sign in with an emailed code like any other. */
export async function seedTestLogins(environment: Environment): Promise<void> {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  initializeApp({ projectId: PROJECT_ID });
  const context = { ...createAdapters(environment), options: resolveOptions({}) };
  const auth = context.getAuth();

  await findOrCreateUid(context, FREE_LOGIN_EMAIL);
  const uid = await findOrCreateUid(context, PREMIUM_LOGIN_EMAIL);
  await setPlan(context, uid, { tier: "premium", expiresAt: null });
  const { users } = await auth.getUsers([{ uid }]);
  if (users.length === 0) await auth.createUser({ uid, displayName: SAMPLE_HISTORY_DISPLAY_NAME });
}
