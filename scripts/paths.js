const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

module.exports = {
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  DATA_DIRECTORY: path.join(ROOT_DIRECTORY, '.data'),
  PYTHON_PATH: path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python'),
};
