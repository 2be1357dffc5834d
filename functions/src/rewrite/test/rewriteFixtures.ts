import { entitlementSchema, type RewriteRequest } from "@softspoken/domain";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { expect, onTestFinished } from "vitest";
import { FIXED_CLOCK, type TestReader } from "../../../test/testServer";
import { COLLECTIONS } from "../../collections";
import { startRewriteServer, type RewriteServer } from "./rewriteServer";

/** The stand-in rewords the headline and every paragraph, and only the first paragraph has digits. */
export const ARTICLE: RewriteRequest = {
  articleId: "mill-fire",
  title: "Horrific blaze closes the old mill!",
  text: [
    "A devastating blaze damaged 12 homes in Harwick on Monday!",
    "Crews fought the horrific blaze through the night and the road reopened in the morning!",
    "The council will meet the owners of the mill to discuss the devastating damage to the roof!",
  ].join("\n\n"),
  moodKey: "anxious",
  mood: "Anxious",
};

/** Starts servers that close with the test. The default deadline tolerates a loaded machine. */
export async function startServerForTest(
  ...[options, adapters]: Parameters<typeof startRewriteServer>
): Promise<RewriteServer> {
  const rewrite = { timeoutMs: 80_000, leaseLifetimeMs: 80_000, ...options?.rewrite };
  const rewriteServer = await startRewriteServer(
    { ...options, rewrite },
    { ...FIXED_CLOCK, ...adapters },
  );
  onTestFinished(rewriteServer.close);
  return rewriteServer;
}

export async function getUsedCount({ server }: RewriteServer, reader: TestReader): Promise<number> {
  const { data } = await server.callFunction("getEntitlement", {}, reader);
  return entitlementSchema.parse(data).rewritesUsedToday;
}

/** Charges `count` rewrites, of the articles "used-0", "used-1" and so on. */
export async function consumeRewrites(
  { requestRewrite }: RewriteServer,
  reader: TestReader,
  count: number,
): Promise<void> {
  for (let index = 0; index < count; index++) {
    const { data } = await requestRewrite(reader, { ...ARTICLE, articleId: `used-${index}` });
    expect(data).toMatchObject({ entitlement: { rewritesUsedToday: index + 1 } });
  }
}

export async function getCacheDocuments({
  context,
}: RewriteServer): Promise<QueryDocumentSnapshot[]> {
  return (await context.getFirestore().collection(COLLECTIONS.rewrites).get()).docs;
}

/** A generation whose headline passes the checks makes exactly one headline call. */
export function countGenerations({ standIn }: RewriteServer): number {
  return standIn.getCalls().filter((call) => call.task === "rewrite" && call.kind === "headline")
    .length;
}
