import type { RewriteRequest, RewriteResponse } from "@softspoken/domain";
import type { AxiosResponse } from "axios";
import {
  createLanguageModelStandIn,
  type LanguageModelStandIn,
} from "../../../../dev/standIns/languageModel/languageModelStandIn";
import { listenOnLoopback } from "../../../../dev/standIns/listenOnLoopback";
import {
  createTestContext,
  startTestServer,
  type TestReader,
  type TestServer,
} from "../../../test/testServer";
import type { Adapters, LanguageModel } from "../../adapters";
import type { ServerContext } from "../../context";
import type { OptionOverrides } from "../../options";
import { createChatCompletionsModel } from "../chatCompletionsModel";

export interface RewriteServer {
  context: ServerContext;
  standIn: LanguageModelStandIn;
  model: LanguageModel;
  server: TestServer;
  /** Successive requests alternate between two servers that share only Firestore and the model. */
  requestRewrite: (
    reader: TestReader,
    body: RewriteRequest,
  ) => Promise<AxiosResponse<RewriteResponse>>;
  close: () => Promise<void>;
}

/** Serves the rewrite function with the production adapter connected to the stand-in. */
export async function startRewriteServer(
  options: OptionOverrides = {},
  adapters: Partial<Adapters> = {},
): Promise<RewriteServer> {
  const standIn = createLanguageModelStandIn();
  const modelServer = await listenOnLoopback([standIn.router]);
  const model = createChatCompletionsModel({ baseUrl: `${modelServer.url}/v1`, model: "stand-in" });
  const context = createTestContext(
    { getLanguageModel: () => Promise.resolve(model), ...adapters },
    options,
  );
  const server = await startTestServer(context);
  const secondServer = await startTestServer({ ...context });
  let requestCount = 0;
  return {
    context,
    standIn,
    model,
    server,
    requestRewrite: (reader, body) =>
      (requestCount++ % 2 === 0 ? server : secondServer).callFunction("rewrite", body, reader),
    close: async () => {
      await Promise.all([server.close(), secondServer.close(), modelServer.close()]);
      await context.getFirestore().terminate();
    },
  };
}
