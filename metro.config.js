const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['server', '.cache', 'screenshots', 'test-results'];

function createDirectoryPattern(directoryName) {
  const escapedPath = path.join(__dirname, directoryName, path.sep).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [defaultConfig.resolver.blockList, IGNORED_DIRECTORIES.map(createDirectoryPattern)].flat(),
  },
});
