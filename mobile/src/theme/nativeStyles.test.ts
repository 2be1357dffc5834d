import { execFileSync } from "node:child_process";
import path from "node:path";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";
import { expect, it } from "vitest";
import tokens from "./tokens.json";

/** NativeWind's preset for phones differs from its preset for the browser preview. */
function compileNativeRules() {
  const css = execFileSync("npx", ["tailwindcss", "--input", "src/theme/global.css"], {
    cwd: path.join(__dirname, "../.."),
    env: { ...process.env, NATIVEWIND_OS: "ios" },
    stdio: ["ignore", "pipe", "ignore"],
  });
  return cssToReactNativeRuntime(css).rules ?? {};
}

const rules = compileNativeRules();

it.each(Object.entries(tokens.fonts))("compiles font-%s to %s on a phone", (name, fontFamily) => {
  expect(rules[`font-${name}`]?.n?.[0]?.d).toEqual([[{ fontFamily }]]);
});
