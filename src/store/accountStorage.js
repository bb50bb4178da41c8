import without from 'lodash/without';
import { createTaskQueue } from '../utils/createTaskQueue';

const STORAGE_FORMAT_VERSION = 1;

const MANIFEST_KEY = 'manifest';
const SIGN_OUT_REASON_KEY = 'signOutReason';

/** Maps `{cart: {lines}}` to `{'<accountId>/cart/lines': lines}`. */
const toRecords = (accountId, state) =>
  Object.fromEntries(
    Object.entries(state).flatMap(([sliceName, slice]) =>
      Object.entries(slice).map(([field, value]) => [
        `${accountId}/${sliceName}/${field}`,
        value,
      ]),
    ),
  );

const parseRecords = serialisedRecords => {
  const state = {};
  for (const [key, json] of Object.entries(serialisedRecords)) {
    const [, sliceName, ...fieldParts] = key.split('/');
    state[sliceName] ??= {};
    state[sliceName][fieldParts.join('/')] = JSON.parse(json);
  }
  return state;
};

/**
 * Keeps one account's state in `storage`, an AsyncStorage instance. Each field
 * of each slice is its own record, so an edit rewrites only what it changed and
 * no value nears Android's 2 MB limit.
 */
export const createAccountStorage = storage => {
  const enqueue = createTaskQueue();
  let accountId = null;
  let savedRecords = {};

  const loadState = async () => {
    const manifest = JSON.parse(await storage.getItem(MANIFEST_KEY));
    if (!manifest) {
      return null;
    }
    if (manifest.formatVersion !== STORAGE_FORMAT_VERSION) {
      throw new Error(
        `Stored formatVersion is ${manifest.formatVersion}; expected ${STORAGE_FORMAT_VERSION}.`,
      );
    }
    const keys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(`${manifest.accountId}/`),
    );
    const state = parseRecords(await storage.getMany(keys));
    accountId = manifest.accountId;
    savedRecords = toRecords(accountId, state);
    return state;
  };

  const saveState = async (stateAccountId, state) => {
    if (stateAccountId !== accountId) {
      return;
    }
    const records = toRecords(accountId, state);
    const changedEntries = Object.entries(records)
      .filter(([key, value]) => value !== savedRecords[key])
      .map(([key, value]) => [key, JSON.stringify(value)]);
    const removedKeys = Object.keys(savedRecords).filter(
      key => !(key in records),
    );
    if (changedEntries.length > 0) {
      await storage.setMany(Object.fromEntries(changedEntries));
    }
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys);
    }
    savedRecords = records;
  };

  const clearAccount = async () => {
    accountId = null;
    savedRecords = {};
    await storage.removeMany(
      without(await storage.getAllKeys(), SIGN_OUT_REASON_KEY),
    );
  };

  const openAccount = async newAccountId => {
    accountId = null;
    savedRecords = {};
    await storage.clear();
    await storage.setItem(
      MANIFEST_KEY,
      JSON.stringify({
        formatVersion: STORAGE_FORMAT_VERSION,
        accountId: newAccountId,
      }),
    );
    accountId = newAccountId;
  };

  return {
    /** Resolves to the stored state, or to null when no account is stored. */
    loadState: () => enqueue(loadState),
    /** Does nothing unless `stateAccountId` is the open account. */
    saveState: (stateAccountId, state) =>
      enqueue(() => saveState(stateAccountId, state)),
    openAccount: newAccountId => enqueue(() => openAccount(newAccountId)),
    clearAccount: () => enqueue(clearAccount),
    /** The reason outlives `clearAccount`, until the next `openAccount`. */
    saveSignOutReason: reason =>
      enqueue(() => storage.setItem(SIGN_OUT_REASON_KEY, reason)),
    loadSignOutReason: () => storage.getItem(SIGN_OUT_REASON_KEY),
  };
};
