const { execFileSync } = require('node:child_process');

const MAINTENANCE_URL =
  process.env.DEV_DATABASE_URL ?? 'postgresql:///postgres';

const getDatabaseUrl = databaseName => {
  const url = new URL(MAINTENANCE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
};

const runPsql = (databaseUrl, ...args) =>
  execFileSync(
    'psql',
    ['-XqtA', '--set=ON_ERROR_STOP=1', ...args, databaseUrl],
    { encoding: 'utf8', stdio: 'pipe' },
  ).trim();

const runStatement = sql => runPsql(MAINTENANCE_URL, '--command', sql);

const runSql = (name, sql) => runPsql(getDatabaseUrl(name), '--command', sql);

const hasDatabase = name =>
  runStatement(`SELECT 1 FROM pg_database WHERE datname = '${name}'`) !== '';

const createDatabase = (name, templateName = 'template0') =>
  runStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);

const dropDatabase = name =>
  runStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);

const dumpDatabase = (name, filePath) =>
  execFileSync('pg_dump', [
    '--no-owner',
    '--no-comments',
    `--file=${filePath}`,
    getDatabaseUrl(name),
  ]);

const restoreDatabase = (name, filePath) =>
  runPsql(getDatabaseUrl(name), '--single-transaction', `--file=${filePath}`);

module.exports = {
  createDatabase,
  dropDatabase,
  dumpDatabase,
  getDatabaseUrl,
  hasDatabase,
  restoreDatabase,
  runSql,
  runStatement,
};
