// Runs the parts of a release build that need no Android or Apple SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  findForbiddenPaths,
  groupModules,
  parseBundleModules,
} from './analyzeBundle.js';

const MAX_BYTECODE_BYTES = 7_000_000;
const REPORTED_GROUP_COUNT = 14;
const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const HERMES_COMPILERS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMES_COMPILER_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMES_COMPILERS[process.platform],
);

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'calendula-native-'));

function runReactNative(command, options = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    String(value),
  ]);

  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...flags],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
    },
  );
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Compiles with the Gradle plugin's release flags and returns the bytecode's size in bytes. */
function compileBytecode(sourcePath) {
  const bytecodePath = `${sourcePath}.hbc`;
  execFileSync(HERMES_COMPILER_PATH, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    sourcePath,
  ]);

  return statSync(bytecodePath).size;
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(runReactNative('config'));
  assert.ok(
    project.android && project.ios,
    'react-native config must find both native projects',
  );

  for (const { name, platforms } of Object.values(dependencies)) {
    assert.ok(
      platforms.android && platforms.ios,
      `${name} is not linked on both platforms`,
    );
  }

  console.log(
    `config: ${Object.keys(dependencies).length} libraries are linked on both platforms`,
  );
}

function checkCodegen() {
  const outputPath = path.join(outputDirectory, 'codegen');
  runReactNative('codegen', { outputPath });

  const headerCount = readdirSync(outputPath, { recursive: true }).filter(
    name => name.endsWith('.h'),
  ).length;
  assert.ok(headerCount > 0, 'react-native codegen generated no headers');

  console.log(`codegen: ${headerCount} headers generated`);
}

function checkBundle(platform) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(outputDirectory, platform),
  });

  const modules = parseBundleModules({
    bundle: readFileSync(bundlePath, 'utf8'),
    sourceMap: JSON.parse(readFileSync(sourceMapPath, 'utf8')),
    rootDirectory: ROOT_DIRECTORY,
  });
  const forbiddenPaths = findForbiddenPaths(modules);
  assert.ok(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
  );

  const byteCount = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${modules.length} modules, ${formatMegabytes(byteCount)} of Hermes bytecode`,
  );

  return { platform, modules, byteCount };
}

function printLargestGroups({ platform, modules }) {
  const groupPath = path.join(outputDirectory, 'group.js');
  const rows = groupModules(modules)
    .slice(0, REPORTED_GROUP_COUNT)
    .map(({ name, code }) => {
      writeFileSync(groupPath, code);

      return { name, byteCount: compileBytecode(groupPath) };
    })
    .sort((first, second) => second.byteCount - first.byteCount);

  console.log(
    `\nThe largest parts of the ${platform} bundle, each compiled alone:`,
  );
  for (const { name, byteCount } of rows) {
    console.log(`  ${formatMegabytes(byteCount)}  ${name}`);
  }
}

try {
  checkAutolinking();
  checkCodegen();

  const bundles = ['android', 'ios'].map(checkBundle);
  printLargestGroups(bundles[0]);

  for (const { platform, byteCount } of bundles) {
    assert.ok(
      byteCount <= MAX_BYTECODE_BYTES,
      `The ${platform} bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`,
    );
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
