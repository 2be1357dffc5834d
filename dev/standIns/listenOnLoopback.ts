import express, { type Router } from "express";
import { once } from "node:events";
import type { AddressInfo } from "node:net";

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** Serves `routers` on 127.0.0.1. Port 0 selects a free port. */
export async function listenOnLoopback(routers: Router[], port = 0): Promise<RunningServer> {
  const server = express().use(routers).listen(port, "127.0.0.1");
  // Closing an idle connection races with a client that reuses it, which then gets ECONNRESET.
  server.keepAliveTimeout = 0;
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
