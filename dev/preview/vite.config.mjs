import { defineConfig, transformWithOxc } from 'vite';

const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];

// React Native projects keep JSX in .js files, which Vite parses as plain JavaScript.
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  plugins: [jsxInJs],
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
}));
