const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Returns the configuration of the entry point in `projectDirectory`, which can import from the whole repository. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.resolve(__dirname, '..')];
  // A module is evaluated at its first use, so launch evaluates neither the MP4 libraries nor unopened screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
