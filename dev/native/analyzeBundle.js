import path from 'node:path';

const MODULE_START_PATTERN = /^(?=__d\(function)/m;
const FORBIDDEN_PATH_PATTERN =
  /^(dev|test|bench)\/|node_modules\/react-native-web\//;

/** Returns `{path, code}` for each module. Metro lists sources in bundle order, after its polyfills. */
export function parseBundleModules({ bundle, sourceMap, rootDirectory }) {
  const definitions = bundle.split(MODULE_START_PATTERN).slice(1);
  const paths = sourceMap.sources
    .slice(-definitions.length)
    .map(source =>
      path.relative(rootDirectory, source).replaceAll(path.sep, '/'),
    );

  if (paths[0] !== 'index.js') {
    throw new Error(
      `Expected index.js as the first module, received ${paths[0]}`,
    );
  }

  return definitions.map((code, index) => ({ path: paths[index], code }));
}

export function findForbiddenPaths(modules) {
  return modules
    .map(module => module.path)
    .filter(modulePath => FORBIDDEN_PATH_PATTERN.test(modulePath));
}

function getGroupName(modulePath) {
  const packageMatch = modulePath.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/);

  return packageMatch ? packageMatch[1] : modulePath.split('/')[0];
}

/** Joins the code of each npm package and top-level directory, largest first. */
export function groupModules(modules) {
  const groups = new Map();
  for (const module of modules) {
    const name = getGroupName(module.path);
    groups.set(name, (groups.get(name) ?? '') + module.code);
  }

  return [...groups]
    .map(([name, code]) => ({ name, code }))
    .sort((first, second) => second.code.length - first.code.length);
}
