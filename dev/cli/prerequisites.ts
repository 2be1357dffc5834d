import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createConnection } from "node:net";

const FIREBASE_HINT = "Install it with: npm install --global firebase-tools@14";

function isCommandAvailable(command: string): boolean {
  return spawnSync(command, { shell: true, stdio: "ignore" }).status === 0;
}

export function assertEmulatorPrerequisites(): void {
  if (!isCommandAvailable("java -version")) {
    throw new Error("Java was not found on PATH. The Firestore emulator needs Java 17 or later.");
  }
  if (!isCommandAvailable("firebase --version")) {
    throw new Error(`The Firebase CLI was not found on PATH. ${FIREBASE_HINT}`);
  }
}

async function isPortInUse(port: number): Promise<boolean> {
  const socket = createConnection({ host: "localhost", port, autoSelectFamily: true });
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** `ports` maps the name of each service to its port. */
export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [service, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) {
      throw new Error(
        `Port ${port} (${service}) is in use. Stop the program that holds it and try again.`,
      );
    }
  }
}
