import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseSync, types } from '@babel/core';

// The index of the message among the arguments of each zod method.
const ZOD_MESSAGE_INDEXES = {
  int: 0,
  length: 1,
  max: 1,
  min: 1,
  refine: 1,
  regex: 1,
};

/** Returns every syntax node of the source files under `directories`. */
export function listSourceNodes(directories) {
  const nodes = [];
  const filePaths = directories.flatMap(directory =>
    readdirSync(directory, { recursive: true })
      .filter(name => /\.jsx?$/.test(name))
      .map(name => path.join(directory, name)),
  );

  for (const filePath of filePaths) {
    const syntaxTree = parseSync(readFileSync(filePath, 'utf8'), {
      configFile: false,
      parserOpts: { plugins: ['jsx'] },
    });
    types.traverseFast(syntaxTree, node => {
      nodes.push(node);
    });
  }

  return nodes;
}

export function listStrings(nodes) {
  return nodes
    .filter(node => types.isStringLiteral(node))
    .map(node => node.value);
}

function getCalleeName({ callee }) {
  return callee?.name ?? callee?.property?.name;
}

function getKeyArgument(node) {
  if (types.isJSXAttribute(node) && node.name.name === 'i18nKey') {
    return node.value;
  }

  return getCalleeName(node) === 't' ? node.arguments[0] : null;
}

/**
 * `keys` holds each string that is passed to `t` or starts with one of `namespaces` and a dot.
 * `patterns` holds each template literal that starts so, with `*` in place of its expressions.
 */
export function findKeyUsages(nodes, namespaces) {
  const keyPattern = new RegExp(`^(${namespaces.join('|')})\\.`);
  const isKey = text => keyPattern.test(text);
  const templates = nodes
    .filter(node => types.isTemplateLiteral(node))
    .map(({ quasis }) => quasis.map(({ value }) => value.raw).join('*'));

  return {
    keys: [
      ...listStrings(nodes).filter(isKey),
      ...listStrings(nodes.map(getKeyArgument)),
    ],
    patterns: [...new Set(templates.filter(isKey))],
  };
}

export function listZodMessages(nodes) {
  return listStrings(
    nodes.map(
      node => node.arguments?.[ZOD_MESSAGE_INDEXES[getCalleeName(node)]],
    ),
  );
}
