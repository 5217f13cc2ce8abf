import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import library from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const plugins = [
  [
    'react-native-worklets/plugin',
    { omitNativeOnlyData: true, disableSourceMaps: true },
  ],
];

function compile(source: string, filename: string) {
  const result = transformSync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['jsx', 'typescript'],
    },
    plugins,
  });
  return { code: result?.code, map: result?.map };
}

/**
 * Reanimated needs its Babel plugin. Babel would take most of a build's time,
 * so it sees only files that can hold a worklet, and each of those once.
 */
export const worklets = (cacheFolder: string): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\/node_modules\/\.cache\// },
      code: /['"](worklet|react-native-(reanimated|gesture-handler))['"]/,
    },
    handler(source, filename) {
      const inputs = JSON.stringify([
        library.version,
        plugins,
        process.env.NODE_ENV,
        filename,
        source,
      ]);
      const cached = path.join(
        cacheFolder,
        createHash('sha256').update(inputs).digest('hex'),
      );
      if (!fs.existsSync(cached)) {
        // Renamed into place, so that another build never reads half a file.
        const draft = `${cached}.${process.pid}`;
        fs.mkdirSync(cacheFolder, { recursive: true });
        fs.writeFileSync(draft, JSON.stringify(compile(source, filename)));
        fs.renameSync(draft, cached);
      }
      return JSON.parse(fs.readFileSync(cached, 'utf8'));
    },
  },
});
