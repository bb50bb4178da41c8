const path = require('node:path');

const VITE_OPTIONS = {
  configFile: path.join(__dirname, 'vite.config.mjs'),
  logLevel: 'error',
};

/** Vite server options that forward /api to the API at `apiUrl`. */
const createServerOptions = apiUrl => ({
  host: '127.0.0.1',
  proxy: {
    '/api/': { target: apiUrl, rewrite: url => url.slice('/api'.length) },
  },
});

module.exports = { VITE_OPTIONS, createServerOptions };
