import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';
import { expect } from '@playwright/test';
import { createProcessOptions } from '../../dev/installation';
import {
  createDatabase,
  dropDatabase,
  restoreDatabase,
  runSql,
} from '../../dev/postgres';
import { PYTHON_PATH } from '../../scripts/paths';
import { createRandomId, ensureSnapshot } from './snapshots';

/** One worker's API process. Every test gets a new application on a new copy of the database. */
export class TestServer {
  mails = [];
  log = '';

  #databaseName = `karatline_e2e_${createRandomId()}`;
  #mediaDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'karatline-media-'));
  #templateNames = new Set();
  #events = new EventEmitter();
  #process;

  async launch() {
    this.#process = spawn(
      PYTHON_PATH,
      ['-m', 'e2e_server'],
      createProcessOptions({
        databaseName: this.#databaseName,
        mediaDirectory: this.#mediaDirectory,
        jwtSecret: createRandomId(),
      }),
    );
    this.#process.stderr.on('data', text => (this.log += text));
    this.#process.on('close', this.#reportExit);
    this.#events.on('mail', mail => this.mails.push(mail));
    readline.createInterface(this.#process.stdout).on('line', line => {
      const { event, ...details } = JSON.parse(line);
      this.#events.emit(event, details);
    });
    [{ url: this.url }] = await once(this.#events, 'bound');
  }

  async start(dataset) {
    this.mails = [];
    this.log = '';
    createDatabase(this.#databaseName, this.#ensureTemplate(dataset));
    await this.#sendCommand('start', 'started');
  }

  async stop() {
    await this.#sendCommand('stop', 'stopped');
    dropDatabase(this.#databaseName);
  }

  close() {
    this.#process.off('close', this.#reportExit).kill('SIGKILL');
    [this.#databaseName, ...this.#templateNames].forEach(dropDatabase);
    fs.rmSync(this.#mediaDirectory, { recursive: true });
  }

  /** Arranges what the API cannot, such as a date in the past. Returns psql's output. */
  runSql(sql) {
    return runSql(this.#databaseName, sql);
  }

  /** Resolves with the latest mail to `recipient` and the first link in it. */
  async waitForMail(recipient) {
    const findMail = () =>
      this.mails.findLast(mail => mail.recipient === recipient);
    await expect.poll(findMail, `a mail to ${recipient}`).toBeDefined();
    const mail = findMail();
    return { ...mail, link: mail.text.match(/https?:\/\/\S+/)?.[0] };
  }

  #reportExit = () =>
    this.#events.emit('error', new Error(`The API exited:\n${this.log}`));

  #sendCommand(command, expectedEvent) {
    this.#process.stdin.write(`${command}\n`);
    return once(this.#events, expectedEvent);
  }

  #ensureTemplate(dataset) {
    const templateName = `${this.#databaseName}_${dataset}`;
    if (!this.#templateNames.has(templateName)) {
      const snapshot = ensureSnapshot(dataset);
      createDatabase(templateName);
      this.#templateNames.add(templateName);
      restoreDatabase(templateName, snapshot.dumpPath);
      // Otherwise every test would index all sample images for photo search.
      runSql(templateName, 'DELETE FROM image_index_jobs');
      fs.cpSync(snapshot.mediaDirectory, this.#mediaDirectory, {
        recursive: true,
      });
    }
    return templateName;
  }
}
