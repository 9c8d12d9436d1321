import react from '@vitejs/plugin-react';
import { defineConfig, transformWithOxc } from 'vite';

const API_URL = process.env.API_URL ?? 'http://127.0.0.1:3000';

/** Vite parses JSX only in `.jsx` files, and this repository uses `.js` throughout. */
const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: /\/apps\/web\/src\/.*\.js$/ },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

export default defineConfig({
  base: '/console/',
  plugins: [jsxInJsPlugin, react()],
  optimizeDeps: { rolldownOptions: { moduleTypes: { '.js': 'jsx' } } },
  build: {
    assetsInlineLimit: 0,
    rolldownOptions: {
      output: { codeSplitting: { groups: [{ name: 'react', test: /node_modules.react-dom/ }] } },
    },
  },
  server: { port: 5173, strictPort: true, proxy: { '/admin': { target: API_URL } } },
});
