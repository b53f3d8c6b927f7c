import { transformAsync } from '@babel/core';
import path from 'node:path';
import tailwindcss from 'tailwindcss';
import type { InlineConfig, Plugin } from 'vite';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const WORKLET_PATTERN =
  /react-native-(reanimated|gesture-handler|worklets)|'worklet'/;

/** Libraries ship their browser implementations as `.web.*` files. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Without this transform, animated styles and gesture callbacks never run. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, filename) {
      if (
        filename.includes('node_modules') ||
        !/\.tsx?$/.test(filename) ||
        !WORKLET_PATTERN.test(code)
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        cwd: PROJECT_DIRECTORY,
        configFile: false,
        parserOpts: {
          plugins: filename.endsWith('x')
            ? ['typescript', 'jsx']
            : ['typescript'],
        },
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      });
      return { code: result!.code!, map: result!.map };
    },
  };
}

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  const jsx = { runtime: 'automatic', importSource: 'nativewind' } as const;
  // React Native libraries publish JSX in `.js` files.
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    configFile: false,
    root: __dirname,
    cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.cache/preview'),
    mode,
    logLevel: 'error',
    define,
    plugins: [createWorkletsPlugin()],
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    oxc: { jsx },
    css: {
      postcss: {
        plugins: [
          tailwindcss(path.join(PROJECT_DIRECTORY, 'tailwind.config.js')),
        ],
      },
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions: EXTENSIONS },
        transform: { define, jsx },
      },
    },
    build: {
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes, transform: { jsx } },
    },
  };
}
