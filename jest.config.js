const shared = {
  moduleNameMapper: { "^@core/(.*)$": "<rootDir>/core/$1", "^@/(.*)$": "<rootDir>/client/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/client/.expo"],
  setupFiles: ["<rootDir>/test-support/seedProperties.ts"],
};

// Jest cannot run `import()` as it stands.
const babel = (caller) => [
  "babel-jest",
  { presets: ["babel-preset-expo"], plugins: ["dynamic-import-node"], caller },
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "node",
      testMatch: ["<rootDir>/{core,publisher,sample-city,scripts}/**/*.test.ts"],
      transform: { "\\.ts$": babel({ name: "jest", isServer: true }) },
    },
    {
      ...shared,
      displayName: "phone",
      preset: "jest-expo",
      testMatch: ["<rootDir>/client/**/*.test.{ts,tsx}"],
      transform: { "\\.[jt]sx?$": babel({ name: "metro", bundler: "metro", platform: "ios" }) },
      setupFilesAfterEnv: ["<rootDir>/client/test-support/setupPhone.ts"],
    },
  ],
};
