import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];

const forbidImports = (files, message, group, more = {}) => ({
  files,
  ignores: TESTS,
  rules: {
    "no-restricted-imports": ["error", { patterns: [{ group: [...group, "**/testing/**"], message }] }],
    ...more,
  },
});

const APPS = ["**/apps/**", "@equine/server", "@equine/server/*", "@equine/mobile", "@equine/mobile/*"];
const PLATFORMS = ["react", "react-*", "expo", "expo-*", "node:*"];
const NO_CLOCK = "Rules have no clock: they are told the time.";

export default typescript.config(
  { ignores: ["dist", "data", "test-results", "**/.expo", "apps/mobile/{ios,android}"] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", varsIgnorePattern: "^_" }],
    },
  },
  {
    files: ["apps/mobile/**/*.js", "apps/mobile/**/*.test.{ts,tsx}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  forbidImports(
    ["packages/domain/**"],
    "Imports run apps → sync → domain, and rules do no I/O.",
    [...APPS, ...PLATFORMS, "@equine/sync/*", "**/sync/src/**"],
    {
      "no-restricted-syntax": [
        "error",
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: NO_CLOCK },
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: NO_CLOCK },
      ],
    },
  ),
  forbidImports(["packages/sync/**"], "Imports run apps → sync → domain, and sync runs on any platform.", [
    ...APPS,
    ...PLATFORMS,
  ]),
  forbidImports(["apps/server/**"], "The apps share code only through the packages.", [
    "**/mobile/**",
    "@equine/mobile/*",
  ]),
  {
    files: ["apps/server/src/{data,sync}/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            "^\\.\\./(?!(data|database|sync)/|http/guards$|services$)",
            "^@equine/(?!sync/|domain/((common|model|language|engine|registry)/|team/(roles|requests)$))",
          ].map((regex) => ({ regex, message: "data and sync name no subject. Declare a step of ServerSubject." })),
        },
      ],
    },
  },
  forbidImports(["apps/mobile/**"], "The apps share code only through the packages.", [
    "**/server/**",
    "@equine/server/*",
  ]),
);
