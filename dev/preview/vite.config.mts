import {defineConfig} from 'vite';

// The libraries ship their browser builds as .web files; src/ has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// Modules that the libraries require inside try/catch, and that are not installed.
const OPTIONAL_MODULES = [
  /^react-native-reanimated/,
  /^react-native-worklets/,
  /^react-native-vector-icons/,
  'expo-font',
  '@react-native-vector-icons/get-image',
  'fs',
  'path',
];

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: `../../node_modules/.vite/${mode}`,
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  oxc: {jsx: {runtime: 'automatic'}},
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes: {'.js': 'jsx'},
      external: OPTIONAL_MODULES,
    },
  },
}));
