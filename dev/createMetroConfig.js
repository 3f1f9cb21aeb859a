const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Lets a development entry point in `projectDirectory` import from the whole repository. */
function createMetroConfig(projectDirectory) {
  return { ...getDefaultConfig(projectDirectory), watchFolders: [path.resolve(__dirname, '..')] };
}

module.exports = { createMetroConfig };
