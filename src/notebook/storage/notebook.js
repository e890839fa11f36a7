import { EMPTY_CATALOGUE, updateCatalogue } from '../catalogue';
import { findSplice } from '../splice';
import { readCustomers, sweepParts, writeCustomers } from './customerStore';
import {
  DEFAULT_SETTINGS,
  SCHEMA_VERSION,
  readSettings,
  writeSettings,
} from './settingsStore';

const failure = problem => Object.assign(new Error(problem), { problem });

const ignore = () => {};

/**
 * The customers and settings, as stored. Changes run one at a time, and the
 * state follows only once the write has succeeded.
 *
 * `status` is 'opening', 'ready' or 'unreadable'. An unreadable notebook has a
 * `problem` ('damaged', 'newer' or 'inUse') and takes no write but `replaceAll`.
 */
export function createNotebook({ storage, createId }) {
  let state = {
    status: 'opening',
    problem: null,
    catalogue: EMPTY_CATALOGUE,
    settings: DEFAULT_SETTINGS,
  };
  let parts = [];
  let queue = Promise.resolve();
  const listeners = new Set();

  function publish(changes) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function publishRecords(records, splice) {
    const catalogue = updateCatalogue(state.catalogue, records, splice);
    publish({ status: 'ready', problem: null, catalogue });
  }

  function enqueue(task) {
    const result = queue.then(task);
    queue = result.catch(ignore);
    return result;
  }

  const whenReady = task =>
    enqueue(() =>
      state.status === 'ready'
        ? task()
        : Promise.reject(failure(state.problem)),
    );

  async function saveSettings(changes) {
    const settings = { ...state.settings, ...changes };
    await writeSettings(storage, settings);
    publish({ settings });
  }

  // The records are safe whether or not this write succeeds. It is tried again
  // after the next save.
  async function noteSavedCustomers() {
    if (!state.settings.hasSavedCustomers) {
      await saveSettings({ hasSavedCustomers: true }).catch(ignore);
    }
  }

  async function saveRecords(records) {
    const splice = findSplice(state.catalogue.records, records);
    parts = await writeCustomers(storage, createId, parts, records, splice);
    publishRecords(records, splice);
    await noteSavedCustomers();
  }

  async function read() {
    const settings = await readSettings(storage);
    if (settings.schemaVersion > SCHEMA_VERSION) {
      throw failure('newer');
    }
    publish({ settings });
    const customers = await readCustomers(storage);
    if (customers === null && settings.hasSavedCustomers) {
      throw failure('damaged');
    }
    parts = customers?.parts ?? [];
    publishRecords(customers?.records ?? []);
  }

  // Never retried: iOS forgets a key after a failed read, and would then
  // answer that there are no customers.
  async function open() {
    try {
      await read();
    } catch (error) {
      publish({ status: 'unreadable', problem: error.problem ?? 'damaged' });
      return;
    }
    await sweepParts(storage, parts).catch(ignore);
  }

  return {
    opened: enqueue(open),
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** `change` gets the current records and returns the next, as a new array. */
    changeRecords: change =>
      whenReady(() => saveRecords(change(state.catalogue.records))),
    changeSettings: changes => whenReady(() => saveSettings(changes)),
    replaceAll: records =>
      enqueue(() =>
        canReplaceAll(state)
          ? saveRecords(records)
          : Promise.reject(failure(state.problem)),
      ),
  };
}

/** A backup may replace a damaged notebook, but not one that is merely shut. */
export const canReplaceAll = ({ status, problem }) =>
  status === 'ready' || problem === 'damaged';
