import { fileURLToPath } from 'node:url';
import { LANGUAGES } from '@calendula/domain/schemas/users.js';
import express from 'express';
import { getRequestLanguage, translateText } from './translation.js';

const ASSET_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));

export function servePageAssets() {
  return express.static(ASSET_DIRECTORY);
}

/**
 * Returns a handler for a public page, in the language of `?language=` or else of the browser.
 * `renderContent(translate)` returns markup from `pages.<pageName>` texts; it gets no user input.
 */
export function createPageHandler(pageName, renderContent) {
  return function sendPage(request, response) {
    const language =
      LANGUAGES.find(code => code === request.query.language) ??
      getRequestLanguage(request);
    const translateKey = key =>
      translateText(language, `pages.${pageName}.${key}`);

    response.type('html').send(`<!doctype html>
<html lang="${language}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${translateKey('title')}</title>
  <link rel="icon" href="assets/logo.svg">
  <link rel="stylesheet" href="assets/page.css">
  <header><img src="assets/logo.svg" alt="">${translateText(language, 'pages.brand')}</header>
  <main>
    <h1>${translateKey('title')}</h1>
    ${renderContent(translateKey)}
  </main>
</html>`);
  };
}
