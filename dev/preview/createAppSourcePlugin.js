import { transformAsync } from '@babel/core';
import { transformWithOxc } from 'vite';

/** Compiles the app's `.js` files as Metro does: worklets first, then JSX. */
export function createAppSourcePlugin(projectDirectory) {
  async function compileWorklets(source, filename) {
    const { code } = await transformAsync(source, {
      filename,
      cwd: projectDirectory,
      babelrc: false,
      configFile: false,
      retainLines: true,
      parserOpts: { plugins: ['jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });

    return code;
  }

  return {
    name: 'calendula-app-source',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.js$/, exclude: [/node_modules/, /^\0/] } },
      async handler(source, filename) {
        const code = source.includes('react-native-reanimated')
          ? await compileWorklets(source, filename)
          : source;

        return transformWithOxc(code, filename, {
          lang: 'jsx',
          jsx: { runtime: 'automatic' },
        });
      },
    },
  };
}
