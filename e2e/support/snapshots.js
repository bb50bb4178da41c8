import crypto from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { prepareInstallation } from '../../dev/installation';
import { createDatabase, dropDatabase, dumpDatabase } from '../../dev/postgres';
import { ROOT_DIRECTORY } from '../../scripts/paths';

const CACHE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/.cache/karatline',
);

// Everything that decides the schema, the seeded rows or the stored images.
const INPUT_PATHS = [
  'dev/sample-catalogue',
  'dev/server/seed.py',
  'dev/test-logins.json',
  'server/karatline/media',
  'server/migrations',
];

export const createRandomId = () => crypto.randomBytes(16).toString('hex');

const hashPath = (hash, inputPath) => {
  if (fs.statSync(inputPath).isFile()) {
    return hash.update(fs.readFileSync(inputPath));
  }
  return fs
    .readdirSync(inputPath)
    .filter(name => name !== '__pycache__')
    .map(name => path.join(inputPath, name))
    .reduce(hashPath, hash);
};

const hashInputs = () =>
  INPUT_PATHS.map(inputPath => path.join(ROOT_DIRECTORY, inputPath))
    .reduce(hashPath, crypto.createHash('sha256'))
    .digest('hex')
    .slice(0, 16);

const getSnapshotPaths = directory => ({
  dumpPath: path.join(directory, 'database.sql'),
  mediaDirectory: path.join(directory, 'media'),
});

const writeSnapshot = (directory, dataset) => {
  const { dumpPath, mediaDirectory } = getSnapshotPaths(directory);
  const databaseName = `karatline_e2e_${createRandomId()}`;
  fs.mkdirSync(mediaDirectory, { recursive: true });
  createDatabase(databaseName);
  try {
    prepareInstallation(
      { databaseName, mediaDirectory, jwtSecret: createRandomId() },
      { isEmpty: dataset === 'empty' },
    );
    dumpDatabase(databaseName, dumpPath);
  } finally {
    dropDatabase(databaseName);
  }
};

/**
 * Returns the database dump and media of a dataset, 'sample' or 'empty'.
 * Seeding processes every image, so the result is cached. The date is part of
 * the key because the app shows the age of a rate.
 */
export const ensureSnapshot = dataset => {
  const date = new Date().toISOString().slice(0, 10);
  const directory = path.join(
    CACHE_DIRECTORY,
    `${dataset}-${date}-${hashInputs()}`,
  );
  if (!fs.existsSync(directory)) {
    const draftDirectory = `${directory}-${createRandomId()}`;
    try {
      writeSnapshot(draftDirectory, dataset);
      // A concurrent run may have written the same snapshot meanwhile.
      if (!fs.existsSync(directory)) {
        fs.renameSync(draftDirectory, directory);
      }
    } finally {
      fs.rmSync(draftDirectory, { recursive: true, force: true });
    }
  }
  return getSnapshotPaths(directory);
};
