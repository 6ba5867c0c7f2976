import { readdirSync } from "node:fs";
import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import typescript from "typescript-eslint";
import { listedInputs } from "./scripts/listedInputs.js";

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];

const forbidImports = (files, message, group, more = {}, patterns = []) => ({
  files,
  ignores: TESTS,
  rules: {
    "no-restricted-imports": ["error", { patterns: [{ group: [...group, "**/testing/**"], message }, ...patterns] }],
    ...more,
  },
});

const APPS = ["**/apps/**", "@equine/server", "@equine/server/*", "@equine/mobile", "@equine/mobile/*"];
const PLATFORMS = ["react", "react-*", "expo", "expo-*", "node:*"];
const NO_CLOCK = "Rules have no clock: they are told the time.";

/** The folders of packages/domain, lowest first. Each imports only those before it. docs/architecture.md draws this. */
const DOMAIN_ORDER = [
  ...["common", "language", "model"],
  ...["paper", "team", "clinic", "directory"],
  ...["schedule", "billing", "kit", "records", "reproduction", "documents"],
  ...["history", "visits", "sharing", "transfer"],
  ...["registry", "engine", "describing", "agreement", "sample"],
];
for (const folder of readdirSync(new URL("packages/domain/src", import.meta.url))) {
  if (!DOMAIN_ORDER.includes(folder)) throw new Error(`Give packages/domain/src/${folder} its place in DOMAIN_ORDER.`);
}

const domainFolder = (folder, level) =>
  forbidImports(
    [`packages/domain/src/${folder}/**`],
    "Imports run apps → sync → domain, and rules do no I/O.",
    [...APPS, ...PLATFORMS, "@equine/*", "**/sync/src/**"],
    {
      "no-restricted-syntax": [
        "error",
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: NO_CLOCK },
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: NO_CLOCK },
      ],
    },
    DOMAIN_ORDER.slice(level + 1).map((higher) => ({
      regex: `^(\\.\\./)+${higher}/`,
      message: `${higher} stands above ${folder}. Move what both need down, or call this from above.`,
    })),
  );

const SERVER = ["**/server/**", "@equine/server/*"];

/** The entities with no `groups` that the app reads directly. Any other is read through a query in packages/domain. */
const WHOLE_ENTITIES = [
  ...["clinic", "membership", "horse", "client", "yard", "ownershipShare", "catalogItem", "product", "prescriber"],
  ...["taxProfile", "labRange", "mareStatus", "semenLot", "feedingBoard", "erasure"],
];
const RECORD_READ = "CallExpression[callee.object.name=/^(read|store)$/]";
const GROUP_NAME = "/^([a-z]+Group|OPEN_QUOTES|OPEN_ADVANCES|TAX_QUEUE|TAX_FAULTS)$/";
const NO_GROUPS = [
  "ImportDeclaration[source.value=/^@equine.domain.*\\Wgroups$/]",
  `ImportDeclaration[source.value=/^@equine/] > ImportSpecifier[imported.name=${GROUP_NAME}]`,
  `${RECORD_READ}[callee.property.name='get'][arguments.length>2]`,
  `${RECORD_READ}[callee.property.name='list'][arguments.length>1]`,
  `${RECORD_READ}[callee.property.name=/^(get|list)$/] > Literal:first-child[value!=/^(${WHOLE_ENTITIES.join("|")})$/]`,
].map((selector) => ({ selector, message: "The app knows no groups. Call a named query of packages/domain." }));

const ATTENTION_NAME = {
  selector: "Property[key.name=/^(urgent|totals|attention)$/] ImportExpression[source.value!=/Attention$/]",
  message: "End this file's name in Attention, so that the web build loads it with Today.",
};

const ONLY_TAPPABLE = {
  selector: "ImportSpecifier[imported.name=/^(Pressable|Touchable[A-Za-z]+)$/]",
  message: "Build it on Tappable, which makes a double tap one press.",
};

const ONLY_NUMBER_INPUT = {
  selector: "JSXOpeningElement[name.name=/^(Text)?Input$/] Literal[value=/^(decimal|numeric|decimal-pad|number-pad)$/]",
  message: "Use NumberInput, which asks about a number with two readings.",
};

const NO_SWALLOWING = [
  "CatchClause[param=null]",
  "CallExpression[callee.property.name='catch'] > :function[params.length=0]",
  "CallExpression[callee.property.name='then'] > :function[params.length=0]:nth-child(2)",
].map((selector) => ({ selector, message: "Pass the error to reportError, or say why not with ignoring()." }));

export default typescript.config(
  { ignores: ["dist", "data", "test-results", "**/.expo", "apps/mobile/{ios,android}"] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: {
      eqeqeq: "error",
      // The registries fill in the kernel's empty interfaces.
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "always" }],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", varsIgnorePattern: "^_" }],
    },
  },
  {
    files: ["apps/mobile/**/*.js", "apps/mobile/**/*.test.{ts,tsx}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks, queries: { rules: { "listed-inputs": listedInputs } } },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "queries/listed-inputs": "error",
    },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        ...NO_GROUPS,
        ...NO_SWALLOWING,
        ATTENTION_NAME,
        ONLY_TAPPABLE,
        ONLY_NUMBER_INPUT,
      ],
    },
  },
  { files: ["packages/sync/**"], ignores: TESTS, rules: { "no-restricted-syntax": ["error", ...NO_SWALLOWING] } },
  ...DOMAIN_ORDER.map(domainFolder),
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
            "^@equine/(?!sync/|domain/((common|model|language|engine|registry|describing)/|team/requests$))",
          ].map((regex) => ({ regex, message: "data and sync name no subject. Declare a step of ServerSubject." })),
        },
      ],
    },
  },
  forbidImports(["apps/mobile/**"], "The apps share code only through the packages.", SERVER),
  forbidImports(["apps/mobile/components/**"], "The shell knows the components, and they do not know it.", [
    ...SERVER,
    "@/app/*",
  ]),
  forbidImports(
    ["apps/mobile/components/commons/**"],
    "A shared component knows no subject's screens, nor the shell.",
    [...SERVER, "@/app/*", "**/screens/**"],
  ),
);
