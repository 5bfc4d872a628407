import {join} from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import standIns from './standIns/index.json' with {type: 'json'};

const here = (path: string) => join(import.meta.dirname, path);

const REPLACEMENTS = {
  ...Object.fromEntries(
    Object.entries(standIns).map(([name, file]) => [
      name,
      here(`standIns/${file}`),
    ]),
  ),
  'react-native': here('phone/reactNative.tsx'),
  'react-native-linear-gradient': here('phone/LinearGradient.tsx'),
  'react-native-vector-icons/(lib/.*)': 'react-native-vector-icons/dist/$1.js',
  '.*/app.settings.json': here('phone/settings.ts'),
};

const EXTENSIONS = ['.tsx', '.ts', '.js', '.mjs', '.json'];

export default defineConfig({
  root: here('.'),
  logLevel: 'error',
  plugins: [react()],
  define: {global: 'globalThis', __DEV__: 'false'},
  resolve: {
    extensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
    ],
    alias: Object.entries(REPLACEMENTS).map(([name, replacement]) => ({
      find: new RegExp(`^${name}$`),
      replacement,
    })),
  },
  build: {
    rolldownOptions: {
      input: [here('index.html'), here('phone.html')],
      // React Native libraries publish JSX in .js files.
      moduleTypes: {'.js': 'jsx'},
    },
  },
});
