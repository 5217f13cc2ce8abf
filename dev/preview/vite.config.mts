import path from 'node:path';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';
import { worklets } from './worklets.mts';

const root = import.meta.dirname;
const project = path.resolve(root, '../..');
const cache = path.join(project, 'node_modules/.cache');
const port = Number(process.env.PREVIEW_PORT ?? 5173);

/** Libraries keep their browser code in `.web` files. */
const extensions = [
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

/** React Native libraries ship JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  const plugins = [worklets(path.join(cache, 'worklets'))];
  return {
    root,
    appType: 'mpa',
    clearScreen: false,
    // Folders are keyed by port, so that several previews can run from one checkout.
    cacheDir: path.join(cache, `vite/${port}`),
    plugins,
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
    css: {
      postcss: {
        plugins: [tailwind(path.join(project, 'tailwind.config.js'))],
      },
    },
    optimizeDeps: {
      include: ['nativewind/jsx-dev-runtime'],
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
        plugins,
      },
    },
    server: { host: 'localhost', port, strictPort: true },
    preview: { port },
    build: {
      outDir: path.join(project, `build/preview/${port}`),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        input: ['index', 'app', 'seed'].map(page =>
          path.join(root, `${page}.html`),
        ),
        moduleTypes,
        // 'use client' means nothing without server components.
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
});
