import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const port = Number(process.env.PREVIEW_PORT ?? 5173);

// Libraries ship their browser code in `.web.*` files. `src/` has none.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

// Some React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this transform, animations and gestures silently do nothing. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: /\.(js|tsx?)$/,
        exclude: /node_modules\/(?!@gorhom|react-native-(reanimated|worklets|gesture-handler))/,
      },
      code: /['"]worklet['"]|from ['"]react-native-(reanimated|worklets|gesture-handler)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: `../node_modules/.vite/${port}`,
  envPrefix: 'PREVIEW_',
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  plugins: [workletsPlugin, react()],
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [workletsPlugin] },
  },
  server: { host: 'localhost', port },
  preview: { host: 'localhost', port, strictPort: true },
  build: {
    outDir: `dist/${port}`,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
}));
