import type { SpeechConfig } from "../../../functions/src/narration/speechSynthesizer";
import { listenOnLoopback } from "../listenOnLoopback";
import { createSpeechStandIn, type SpeechStandIn } from "./speechStandIn";
import { STAND_IN_VOICES } from "./voices";

export interface SpeechServer extends Omit<SpeechStandIn, "router"> {
  /** The configuration with which the production adapter calls this server. */
  config: SpeechConfig;
}

/** Serves the speech stand-in alone, on a free loopback port. */
export async function startSpeechServer(): Promise<SpeechServer> {
  const standIn = createSpeechStandIn();
  const server = await listenOnLoopback([standIn.router]);
  return {
    config: { baseUrl: `${server.url}/v1`, model: "flite", voices: STAND_IN_VOICES },
    setBehavior: (behavior) => standIn.setBehavior(behavior),
    close: async () => {
      await server.close();
      await standIn.close();
    },
  };
}
