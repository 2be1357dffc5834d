import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts", "**/test/**"];

const DEV_IMPORTS = {
  group: ["**/dev/**", "@softspoken/dev"],
  message: "Production code must not import dev/. Pass the stand-in in from a dev entry point.",
};
const SERVER_IMPORTS = {
  group: [
    "node:*",
    "**/functions/**",
    "@softspoken/functions",
    "firebase-admin",
    "firebase-admin/*",
  ],
  message: "This module runs on the phone and must not import server code.",
};
const APP_IMPORTS = {
  group: ["**/mobile/**", "@softspoken/mobile", "react", "react-native", "expo", "expo-*"],
  message: "This module runs on the server and must not import app code.",
};
const DOMAIN_INTERNALS = {
  group: ["**/domain/src/**"],
  message: "Import from @softspoken/domain.",
};
const PLATFORM_IMPORTS = {
  group: [
    "axios",
    "firebase/*",
    "@react-native-async-storage/*",
    "expo-crypto",
    "expo-document-picker",
    "expo-file-system",
    "expo-localization",
    "expo-network",
    "expo-sharing",
    "expo-video",
  ],
  message: "Use the matching interface in mobile/src/services.",
};
const ICON_BARREL = {
  name: "@expo/vector-icons",
  message: "The barrel bundles every icon font. Use the Icon primitive.",
};

const HERMES_MESSAGE = "Hermes does not implement this API.";
const HERMES_MISSING_APIS = [
  ...["RelativeTimeFormat", "PluralRules", "ListFormat", "DisplayNames", "Segmenter", "Locale"].map(
    (property) => ({ object: "Intl", property, message: HERMES_MESSAGE }),
  ),
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy", message: HERMES_MESSAGE })),
  ...["toSorted", "formatToParts", "isWellFormed", "toWellFormed"].map((property) => ({
    property,
    message: HERMES_MESSAGE,
  })),
];
const HERMES_MISSING_SYNTAX = { selector: "Literal[regex.flags=/v/]", message: HERMES_MESSAGE };
const COLOR_LITERAL = {
  selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]",
  message: "Use a color token from mobile/src/theme.",
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { "no-restricted-imports": ["error", { paths: [ICON_BARREL], patterns }] },
  };
}

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "dev/state", "{dev,mobile}/{android,ios}", "e2e/output"]),
  expoConfig,
  {
    files: ["**/*.{js,cjs,mjs}"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    languageOptions: {
      parserOptions: {
        project: ["./tsconfig.json", "./mobile/tsconfig.json"],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      ...Object.assign({}, ...typescriptConfigs.recommendedTypeChecked.map((c) => c.rules)),
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
      // TypeScript checks module resolution and exports.
      "import/namespace": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-unsafe-assignment": "off",
      "@typescript-eslint/require-await": "off",
      "@typescript-eslint/unbound-method": "off",
    },
  },
  restrictImports(["domain/src/**"], [DEV_IMPORTS, SERVER_IMPORTS, APP_IMPORTS]),
  restrictImports(["functions/**"], [DEV_IMPORTS, APP_IMPORTS, DOMAIN_INTERNALS]),
  restrictImports(
    ["mobile/index.ts", "mobile/src/**"],
    [DEV_IMPORTS, SERVER_IMPORTS, DOMAIN_INTERNALS],
  ),
  restrictImports(
    ["mobile/src/**"],
    [DEV_IMPORTS, SERVER_IMPORTS, DOMAIN_INTERNALS, PLATFORM_IMPORTS],
    ["mobile/src/services/**"],
  ),
  {
    files: ["domain/src/**", "mobile/src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": ["error", ...HERMES_MISSING_APIS],
      "no-restricted-syntax": ["error", HERMES_MISSING_SYNTAX],
    },
  },
  {
    files: ["mobile/src/{app,components,features}/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-syntax": ["error", HERMES_MISSING_SYNTAX, COLOR_LITERAL] },
  },
]);
