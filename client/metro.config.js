const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module is evaluated when first used, so launch pays only for what the first screen draws.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// App config is compiled into the web bundle, and the cache would keep the previous base URL.
config.cacheVersion = process.env.CONTENT_BASE_URL ?? "";

module.exports = config;
