import type { BuildOptions } from "esbuild";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import domainManifest from "../../domain/package.json";
import functionsManifest from "../package.json";

/** Registry packages stay outside the bundle; the domain workspace is bundled. */
const DEPENDENCIES = Object.fromEntries(
  Object.entries({ ...domainManifest.dependencies, ...functionsManifest.dependencies }).filter(
    ([name]) => name !== domainManifest.name,
  ),
);

export function getBundleOptions(entryPoint: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: { index: entryPoint },
    outdir: outputDirectory,
    bundle: true,
    // Each dynamic import becomes a chunk, which only the function that needs it loads.
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    sourcemap: true,
    external: Object.keys(DEPENDENCIES),
    logLevel: "warning",
  };
}

export function writeFunctionsManifest(outputDirectory: string): void {
  const manifest = {
    name: "softspoken-functions",
    private: true,
    type: "module",
    main: "index.js",
    engines: { node: "24" },
    dependencies: DEPENDENCIES,
  };
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
}
