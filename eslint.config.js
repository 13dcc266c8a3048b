const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const TESTS = ["**/*.test.{ts,tsx}", "**/test-support/**"];

const REACT_AND_EXPO = ["react", "react-*", "@react-*", "expo", "expo-*", "@expo/*", "zustand"];
const DEVICE = [
  "@/services/*",
  "@/api/*",
  "expo-*",
  "!expo-status-bar",
  "@react-native-community/netinfo",
  "@react-native-async-storage/*",
];
const INTERFACE = ["@/components/*", "@/screens/*", "@/navigation/*"];
// Their root modules pull the whole library into the bundle.
const ROOT_IMPORTS = ["date-fns", "@expo/vector-icons"].map((name) => ({
  name,
  message: "Import it by subpath.",
}));

/** Data flows one way, so each layer is barred from the ones after it. */
const layer = (files, barred) => ({
  files,
  ignores: TESTS,
  rules: {
    "no-restricted-imports": [
      "error",
      { paths: ROOT_IMPORTS, patterns: [{ group: barred, message: "See docs/architecture.md." }] },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ["dist", "**/.expo", "test-results", "client/android", "client/ios"] },
  expo,
  {
    settings: { "import/resolver": { typescript: { project: "client/tsconfig.json" } } },
    rules: {
      // tsc checks names and paths, and knows the platform suffixes.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["*.js", "**/*.mjs", "client/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: TESTS,
    // Jest's mock factories can only use require.
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["client/**/*.tsx"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...["JSXText[value=/\\S/]", "JSXExpressionContainer > Literal"].map((text) => ({
          selector: `JSXElement[openingElement.name.name!=/Text$|^Words$/] > ${text}`,
          message: "A phone refuses text outside a text element, though a browser draws it.",
        })),
      ],
    },
  },
  layer(["core/**"], [...REACT_AND_EXPO, "node:*", "@/*", "**/client/**", "**/publisher/**"]),
  layer(["publisher/**", "sample-city/**"], [...REACT_AND_EXPO, "@/*", "**/client/**"]),
  layer(["client/**"], ["node:*", "**/publisher/**"]),
  layer(["client/{api,services}/**"], ["**/publisher/**", "@/store/*", "@/hooks/*", ...INTERFACE]),
  layer(["client/store/**"], ["**/publisher/**", "@/hooks/*", ...INTERFACE]),
  layer(["client/hooks/**"], ["**/publisher/**", "@/components/*", "@/screens/*"]),
  layer(["client/{screens,components}/**"], ["**/publisher/**", ...DEVICE]),
]);
