const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Expo watches only the workspaces for changes, and src/ belongs to the root package. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders.push(join(__dirname, '../src'));
  return config;
};
