import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { checkPrerequisites } from '../../dev/prerequisites';
import { VITE_OPTIONS } from '../../dev/preview/viteOptions';
import { writeContactSheets } from './contactSheets';
import { ensureSnapshot } from './snapshots';

const globalSetup = async () => {
  const startedAt = Date.now();
  checkPrerequisites();
  ensureSnapshot('sample');

  const outDir = fs.mkdtempSync(path.join(os.tmpdir(), 'karatline-preview-'));
  const { build } = await import('vite');
  await build({ ...VITE_OPTIONS, build: { outDir, emptyOutDir: true } });
  process.env.PREVIEW_DIRECTORY = outDir;

  return async () => {
    fs.rmSync(outDir, { recursive: true });
    await writeContactSheets(startedAt);
  };
};

export default globalSetup;
