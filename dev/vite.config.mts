import {fileURLToPath} from 'node:url';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';

const projectDirectory = fileURLToPath(new URL('..', import.meta.url));

// `.web.*` selects the navigation and SVG libraries' own browser builds.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: `${projectDirectory}dev`,
  cacheDir: `${projectDirectory}.cache/vite`,
  clearScreen: false,
  define: {__DEV__: JSON.stringify(mode === 'development'), global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {
    postcss: {plugins: [tailwindcss(`${projectDirectory}tailwind.config.js`)]},
  },
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: {moduleTypes, resolve: {extensions}},
  },
  build: {rolldownOptions: {moduleTypes}, chunkSizeWarningLimit: 4000, reportCompressedSize: false},
  server: {port: Number(process.env.PREVIEW_PORT ?? 5173), strictPort: true},
}));
