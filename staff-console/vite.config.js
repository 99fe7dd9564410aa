import { defineConfig } from 'vite';

export default defineConfig({
  base: './',
  // Without jsnext:main, which gives a copy of moment that its locale files do not extend.
  resolve: { mainFields: ['browser', 'module', 'main'] },
  build: {
    // One bundle: a tab that stays open across a release could not load the old build's chunks.
    chunkSizeWarningLimit: 1200,
    // react-router's "use client" concerns only React Server Components.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
