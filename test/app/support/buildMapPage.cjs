const { execFileSync } = require('node:child_process');

module.exports = function buildMapPage({ rootDir }) {
  execFileSync(process.execPath, ['map-page/build.js'], {
    cwd: rootDir,
    stdio: 'inherit',
  });
};
