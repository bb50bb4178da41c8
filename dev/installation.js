const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { PYTHON_PATH, SERVER_DIRECTORY } = require('../scripts/paths');
const { getDatabaseUrl } = require('./postgres');

const DEV_SERVER_DIRECTORY = path.join(__dirname, 'server');

/** Options for a Python process that uses only the given database and media directory. */
const createProcessOptions = ({
  databaseName,
  mediaDirectory,
  jwtSecret,
  publicUrl = 'http://127.0.0.1',
}) => ({
  cwd: SERVER_DIRECTORY,
  env: {
    ...process.env,
    PYTHONPATH: [SERVER_DIRECTORY, DEV_SERVER_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    DATABASE_URL: getDatabaseUrl(databaseName),
    MEDIA_DIRECTORY: mediaDirectory,
    JWT_SECRET: jwtSecret,
    PUBLIC_URL: publicUrl,
  },
});

/** Migrates the database and, if it has no admin yet, loads the development data. */
const prepareInstallation = (installation, { isEmpty }) => {
  const options = { ...createProcessOptions(installation), stdio: 'pipe' };
  const runModule = (...args) =>
    execFileSync(PYTHON_PATH, ['-m', ...args], options);
  runModule('alembic', 'upgrade', 'head');
  runModule('seed', ...(isEmpty ? ['--empty'] : []));
};

module.exports = { createProcessOptions, prepareInstallation };
