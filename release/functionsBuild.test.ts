import { cpSync, readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { afterAll, beforeAll, expect, it } from "vitest";
import { createTemporaryDirectory, REPOSITORY_DIRECTORY, runTool } from "./runTool";

interface Endpoint {
  availableMemoryMb: number;
  timeoutSeconds: number;
  maxInstances: number;
  secretEnvironmentVariables: { key: string }[];
}

/** Prints what the Firebase CLI reads from each exported function. */
const PRINT_ENDPOINTS = `
  const functions = Object.entries(await import("./index.js"));
  console.log(JSON.stringify(Object.fromEntries(functions.map(([name, f]) => [name, f.__endpoint]))));`;

const directory = createTemporaryDirectory();
let endpoints: Record<string, Endpoint>;

const readOutputFile = (name: string) => readFileSync(path.join(directory, name), "utf8");
const listOutputFiles = (extension: string) =>
  readdirSync(directory).filter((name) => name.endsWith(extension));
const evaluateModule = (source: string) =>
  runTool(directory, process.execPath, ["--input-type=module", "--eval", source]);

/** Returns the chunks and packages that loading `specifier` loads, without its dynamic imports. */
function listStaticImports(specifier: string): string[] {
  if (!specifier.startsWith("./")) return [specifier];
  const matches = readOutputFile(specifier).matchAll(
    /^(?:import|import .* from|\} from) "(.+)";$/gm,
  );
  return [specifier, ...[...matches].flatMap(([, imported = ""]) => listStaticImports(imported))];
}

beforeAll(async () => {
  await runTool(REPOSITORY_DIRECTORY, "npm", [
    "run",
    "build:functions",
    "--",
    "--settings",
    "functions/.env.example",
  ]);
  // Outside the repository, nothing can resolve from the workspace's node_modules.
  cpSync(path.join(REPOSITORY_DIRECTORY, "functions/dist"), directory, { recursive: true });
  await runTool(directory, "npm", ["ci", "--prefer-offline", "--ignore-scripts", "--no-audit"]);
  endpoints = JSON.parse(await evaluateModule(PRINT_ENDPOINTS)) as Record<string, Endpoint>;
});

afterAll(() => rmSync(directory, { recursive: true }));

it("exports the API's functions and no other", () => {
  expect(Object.keys(endpoints)).toEqual([
    "deleteAccount",
    "feed",
    "getEntitlement",
    "getWeather",
    "label",
    "narrate",
    "requestCode",
    "rewrite",
    "verifyCode",
  ]);
});

it("loads every chunk with only its own dependencies installed", async () => {
  const imports = listOutputFiles(".js").map((name) => `await import("./${name}");`);
  expect(await evaluateModule(`${imports.join("")} console.log("loaded");`)).toBe("loaded\n");
});

it("targets Node 24", () => {
  expect(JSON.parse(readOutputFile("package.json"))).toMatchObject({ engines: { node: "24" } });
});

it("sets the memory, timeout and maximum instances of each function", () => {
  for (const endpoint of Object.values(endpoints)) {
    expect(endpoint).toMatchObject({
      availableMemoryMb: expect.any(Number),
      timeoutSeconds: expect.any(Number),
      maxInstances: expect.any(Number),
    });
  }
});

it("gives the mail server's credentials to requestCode alone", () => {
  const holders = Object.entries(endpoints).filter(([, endpoint]) =>
    endpoint.secretEnvironmentVariables.some(({ key }) => key === "SMTP_URL"),
  );
  expect(holders.map(([name]) => name)).toEqual(["requestCode"]);
});

it("contains nothing from dev/ and nothing that grants a plan", () => {
  const sources = listOutputFiles(".map").flatMap(
    (name) => (JSON.parse(readOutputFile(name)) as { sources: string[] }).sources,
  );
  expect(sources).toContain("../src/auth/requestCode.ts");
  expect(sources.filter((source) => /(^|\/)dev\/|setPlan/.test(source))).toEqual([]);
});

it("loads neither the feed parser nor the label weights for sign-in", () => {
  const entryFiles = listOutputFiles(".js").filter((name) =>
    /^(index|requestCode|verifyCode|smtpMailer)/.test(name),
  );
  const imports = entryFiles.flatMap((name) => listStaticImports(`./${name}`));
  const code = imports
    .filter((specifier) => specifier.startsWith("./"))
    .map(readOutputFile)
    .join("");
  expect(imports).toContain("nodemailer");
  expect(imports.filter((specifier) => /feedsmith|linkedom|readability/.test(specifier))).toEqual(
    [],
  );
  expect(code.includes("label/weights")).toBe(false);
});
