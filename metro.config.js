const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const UNWATCHED_DIRECTORIES = [
  '.dev-data',
  'coverage',
  'screenshots',
  'server',
  'test-results',
];

const createDirectoryPattern = directory => {
  const directoryPath = path.join(__dirname, directory);
  const escapedPath = directoryPath.replace(/[^\w/]/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[/\\\\])`);
};

const readEnvironmentFiles = () =>
  readdirSync(__dirname)
    .filter(fileName => fileName.startsWith('.env'))
    .map(fileName => [
      fileName,
      readFileSync(path.join(__dirname, fileName), 'utf8'),
    ]);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the API address, so a cached index.js would keep an old one.
  cacheVersion: JSON.stringify([
    process.env.APP_ENV,
    process.env.PETALFALL_API_URL,
    readEnvironmentFiles(),
  ]),
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
});
