const path = require("node:path")

const COMMONJS_ICONS = path.dirname(require.resolve("lucide-react-native/icons"))

// These ship JSX, TypeScript or ES modules.
const UNCOMPILED = [
  "@?react-native",
  "@react-navigation",
  "@?expo",
  "@gorhom",
  "@rn-primitives",
  "@shopify",
  "uniwind",
  "p-limit",
  "p-timeout",
  "yocto-queue",
  "standard-navigation",
]

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/**/*.test.ts?(x)"],
    testEnvironment: "<rootDir>/tests/support/environment.mjs",
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/native-modules.ts"],
    // The app's own code is tested as it ships, through the React Compiler.
    transform: {
      "/apps/mobile/(?!tests/|node_modules/).+\\.tsx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join("|")})`],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      "^lucide-react-native/icons/(.*)$": `${COMMONJS_ICONS}/$1`,
      // The preset's XHR sends nothing, so the tests reach the server through axios's Node build.
      "^axios$": require.resolve("axios"),
    },
  }
}

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 120_000,
  maxWorkers: 2,
  // Jest keeps each file's copy of the app in memory, so a worker that has grown is replaced.
  workerIdleMemoryLimit: "1GB",
}
