import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import importSort from "eslint-plugin-simple-import-sort";
import globals from "globals";

const mayNotImport = (...workspaces) => ({
  "no-restricted-imports": [
    "error",
    {
      patterns: [
        {
          regex: `^(@morselway/|(\\.\\./)+)(${workspaces.join("|")})(/|$)`,
          message: "Imports run one way: dev → app, server → rules.",
        },
      ],
    },
  ],
});

export default defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/.cache",
    "**/test-results",
    "data",
  ]),
  expo,
  {
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    plugins: { "import-sort": importSort },
    settings: {
      "import/resolver": { typescript: true },
      "import/ignore": ["node_modules"],
    },
    rules: {
      // Only EXPO_PUBLIC_ variables are inlined, and we have none.
      "expo/no-env-var-destructuring": "off",
      "func-style": ["error", "expression"],
      "import-sort/imports": [
        "error",
        { groups: [["^\\u0000", "^node:", "^@?\\w", "^"]] },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "max-lines": ["error", 300],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "object-shorthand": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["rules/src/**"],
    rules: mayNotImport("app", "server", "dev", "test", "bench"),
  },
  {
    files: ["server/src/**", "server/*.js"],
    rules: mayNotImport("app", "dev", "test", "bench"),
  },
  {
    files: ["app/src/**", "app/index.js"],
    rules: mayNotImport("server", "dev", "test", "bench"),
  },
  { files: ["app/test/**"], languageOptions: { globals: globals.jest } },
]);
