import { createHash } from 'node:crypto';
import { build } from 'vite';
import { colors } from '../src/styles/colors.js';
import { buildTileArchive } from './mapData.js';

// The oldest WebViews that run on the Android and iOS versions the app supports.
const BROWSER_TARGETS = ['chrome80', 'safari15'];

async function bundleSources() {
  const [{ output }] = await build({
    root: import.meta.dirname,
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      target: BROWSER_TARGETS,
      lib: {
        entry: 'src/main.js',
        formats: ['iife'],
        name: 'mapPage',
        fileName: 'mapPage',
      },
    },
  });

  return {
    code: output.find(file => file.type === 'chunk').code,
    css: output.find(file => file.fileName.endsWith('.css')).source,
  };
}

// Hermes stores an ASCII string at one byte a character, and any other at two.
function escapeInlineScript(code) {
  return code
    .replace(
      /[\u0080-\uFFFF]/g,
      character =>
        `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    )
    .replace(/<(?=\/script|!--)/gi, '\\x3C');
}

function createContentSecurityPolicy(script) {
  const scriptHash = createHash('sha256').update(script).digest('base64');

  return `default-src 'none'; script-src 'sha256-${scriptHash}'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'`;
}

/** Returns the self-contained HTML of the map page. */
export async function buildPage() {
  const { code, css } = await bundleSources();
  const script = escapeInlineScript(code);
  const tileArchive = Buffer.from(buildTileArchive()).toString('base64');
  const colorVariables = Object.entries(colors)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>:root{${colorVariables}}${css}</style>
</head>
<body>
<div id="map"></div>
<script id="tiles" type="application/zip">${tileArchive}</script>
<script>${script}</script>
</body>
</html>`;
}
