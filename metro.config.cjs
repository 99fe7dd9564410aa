const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('@react-native/metro-config');

// Gradle and Xcode start Metro without npm scripts, so the map page is built here.
execFileSync(process.execPath, ['map-page/build.js'], {
  cwd: __dirname,
  stdio: 'inherit',
});

module.exports = getDefaultConfig(__dirname);
