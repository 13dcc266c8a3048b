const moduleNameMapper = { "^@core/(.*)$": "<rootDir>/core/$1", "^@/(.*)$": "<rootDir>/client/$1" };
const shared = {
  moduleNameMapper,
  modulePathIgnorePatterns: ["<rootDir>/dist"],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...shared,
      displayName: "node",
      testMatch: ["<rootDir>/{core,publisher,sample-city,scripts}/**/*.test.ts"],
      transform: {
        "\\.ts$": [
          "babel-jest",
          { presets: ["babel-preset-expo"], caller: { name: "jest", isServer: true } },
        ],
      },
      setupFiles: ["<rootDir>/test-support/seedProperties.ts"],
    },
    {
      ...shared,
      displayName: "phone",
      preset: "jest-expo",
      testMatch: ["<rootDir>/client/**/*.test.{ts,tsx}"],
      transform: {
        "\\.[jt]sx?$": [
          "babel-jest",
          {
            presets: ["babel-preset-expo"],
            caller: { name: "metro", bundler: "metro", platform: "ios" },
          },
        ],
      },
      setupFiles: ["<rootDir>/test-support/seedProperties.ts"],
    },
  ],
};
