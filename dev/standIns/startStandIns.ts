import express, { Router } from "express";
import { PORTS } from "../addresses";
import { createLanguageModelStandIn } from "./languageModel/languageModelStandIn";
import { listenOnLoopback, type RunningServer } from "./listenOnLoopback";
import { startMailStandIn } from "./mail/mailStandIn";
import { createNewsStandIn } from "./news/newsStandIn";
import { createSpeechStandIn } from "./speech/speechStandIn";
import { createWeatherStandIn } from "./weather/weatherStandIn";

/** Serves every stand-in. `POST /behavior/<name>` makes one slow, overloaded or wrong. */
export async function startStandIns(
  onCode: (email: string, code: string) => void,
): Promise<RunningServer> {
  const standIns = {
    mail: await startMailStandIn({ smtpPort: PORTS.smtp, onCode }),
    languageModel: createLanguageModelStandIn(),
    speech: createSpeechStandIn(),
    weather: createWeatherStandIn(),
  };

  const behaviorRouter = Router();
  for (const [name, standIn] of Object.entries(standIns)) {
    behaviorRouter.post(`/behavior/${name}`, express.json(), (request, response) => {
      standIn.setBehavior(request.body as object);
      response.json({});
    });
  }

  const routers = Object.values(standIns).map((standIn) => standIn.router);
  const server = await listenOnLoopback(
    [behaviorRouter, createNewsStandIn().router, ...routers],
    PORTS.standIns,
  );
  return {
    url: server.url,
    close: async () => {
      await Promise.all([server.close(), standIns.mail.close(), standIns.speech.close()]);
    },
  };
}
