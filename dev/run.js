/**
 * Starts the API, Metro and the browser preview.
 *   --empty  use a database that holds only an admin
 *   --lan    let a phone on the local network reach the API and Metro
 */
const { spawn } = require('node:child_process');
const crypto = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { parseArgs } = require('node:util');
const {
  DATA_DIRECTORY,
  PYTHON_PATH,
  ROOT_DIRECTORY,
} = require('../scripts/paths');
const { createProcessOptions, prepareInstallation } = require('./installation');
const { createDatabase, dropDatabase, hasDatabase } = require('./postgres');
const { PrerequisiteError, checkPrerequisites } = require('./prerequisites');
const { VITE_OPTIONS, createServerOptions } = require('./preview/viteOptions');
const testLogins = require('./test-logins.json');

const LOOPBACK_ADDRESS = '127.0.0.1';
const API_PORT = 8000;
const METRO_PORT = 8081;
const POLL_INTERVAL_MS = 200;

const checkPortIsFree = async (port, host) => {
  const server = net.createServer().listen(port, host);
  await once(server, 'listening').catch(() => {
    throw new PrerequisiteError(`Port ${port} is in use: stop its process.`);
  });
  server.close();
};

const findLanAddress = () => {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new PrerequisiteError('--lan needs a network connection.');
  }
  return lanInterface.address;
};

/** Each checkout has its own database, which is replaced when its .data directory is deleted. */
const openInstallation = ({ isEmpty }) => {
  const directory = path.join(DATA_DIRECTORY, isEmpty ? 'empty' : 'sample');
  const secretPath = path.join(directory, 'jwt-secret');
  const mediaDirectory = path.join(directory, 'media');
  const databaseName = `karatline_dev_${crypto.hash('sha256', directory).slice(0, 8)}`;

  if (!fs.existsSync(secretPath) || !hasDatabase(databaseName)) {
    console.log(`Creating the development database ${databaseName}…`);
    dropDatabase(databaseName);
    createDatabase(databaseName);
    fs.mkdirSync(mediaDirectory, { recursive: true });
    fs.writeFileSync(secretPath, crypto.randomBytes(32).toString('hex'));
  }
  const jwtSecret = fs.readFileSync(secretPath, 'utf8');
  return { databaseName, mediaDirectory, jwtSecret };
};

/** Ties a child process to this one: when either exits, so does the other. */
const startProcess = (name, command, args, options) => {
  const child = spawn(command, args, {
    ...options,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => child.kill());
  child.on('exit', exitCode => {
    console.error(`${name} stopped.`);
    process.exit(exitCode ?? 1);
  });
};

const startApi = (installation, host) =>
  startProcess(
    'The API',
    PYTHON_PATH,
    [
      ...['-m', 'uvicorn', 'development_app:app', '--log-level=warning'],
      ...['--reload', '--reload-dir=karatline'],
      // Notification polls would otherwise delay every reload.
      '--timeout-graceful-shutdown=1',
      `--host=${host}`,
      `--port=${API_PORT}`,
    ],
    createProcessOptions(installation),
  );

const startMetro = host =>
  startProcess(
    'Metro',
    process.execPath,
    [
      path.join(ROOT_DIRECTORY, 'node_modules', '.bin', 'react-native'),
      ...['start', '--no-interactive', `--host=${host}`],
      `--port=${METRO_PORT}`,
    ],
    { cwd: ROOT_DIRECTORY },
  );

const startPreview = async apiUrl => {
  const { createServer } = await import('vite');
  const server = await createServer({
    ...VITE_OPTIONS,
    server: createServerOptions(apiUrl),
  });
  await server.listen();
  return server.resolvedUrls.local[0];
};

const waitForUrl = async url => {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
};

const printSummary = ({ previewUrl, publicUrl, isEmpty }) => {
  const formatLogin = (role, { email, password }) =>
    `  ${role}     ${email}  ${password}`;
  const buyers = isEmpty ? [] : testLogins.buyers;
  console.log(
    [
      '\nKaratline is running. Ctrl-C stops it.\n',
      `  Preview   ${previewUrl}`,
      `  API       ${publicUrl}`,
      '  Phone     npm run android, or npm run ios\n',
      formatLogin('Admin', testLogins.admin),
      ...buyers.map(buyer => formatLogin('Buyer', buyer)),
      '\nE-mails are printed here.\n',
    ].join('\n'),
  );
};

const main = async () => {
  const { empty: isEmpty, lan: isLan } = parseArgs({
    options: { empty: { type: 'boolean' }, lan: { type: 'boolean' } },
  }).values;
  const host = isLan ? '0.0.0.0' : LOOPBACK_ADDRESS;
  const apiUrl = `http://${LOOPBACK_ADDRESS}:${API_PORT}`;
  const publicUrl = isLan ? `http://${findLanAddress()}:${API_PORT}` : apiUrl;

  checkPrerequisites();
  await checkPortIsFree(API_PORT, host);
  await checkPortIsFree(METRO_PORT, host);

  const installation = { ...openInstallation({ isEmpty }), publicUrl };
  prepareInstallation(installation, { isEmpty });

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }
  startApi(installation, host);
  startMetro(host);
  const previewUrl = await startPreview(apiUrl);
  await waitForUrl(`${apiUrl}/health`);
  await waitForUrl(`http://${LOOPBACK_ADDRESS}:${METRO_PORT}/status`);
  printSummary({ previewUrl, publicUrl, isEmpty });
};

main().catch(error => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exit(1);
});
