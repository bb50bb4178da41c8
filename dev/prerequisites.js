const { spawnSync } = require('node:child_process');
const { PYTHON_PATH } = require('../scripts/paths');
const { runStatement } = require('./postgres');

/** An error whose message tells the developer what to do; it needs no stack trace. */
class PrerequisiteError extends Error {}

const checkServerPackages = () => {
  if (spawnSync(PYTHON_PATH, ['-c', 'import uvicorn']).status !== 0) {
    throw new PrerequisiteError(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
};

const checkPostgres = () => {
  let canCreateDatabases;
  try {
    canCreateDatabases = runStatement(
      'SELECT rolcreatedb OR rolsuper FROM pg_roles WHERE rolname = current_user',
    );
  } catch (error) {
    throw new PrerequisiteError(
      error.code === 'ENOENT'
        ? 'PostgreSQL is missing: psql is not on PATH.'
        : `Start PostgreSQL or set DEV_DATABASE_URL (${error.stderr.split('\n')[0]}).`,
    );
  }
  if (canCreateDatabases !== 't') {
    throw new PrerequisiteError(
      'The PostgreSQL role lacks CREATEDB: grant it or set DEV_DATABASE_URL.',
    );
  }
};

const checkPrerequisites = () => {
  checkServerPackages();
  checkPostgres();
};

module.exports = { PrerequisiteError, checkPrerequisites };
