import { isTimestamp } from '../../constants/dates';
import { SORT_ORDERS } from '../sort';

const SETTINGS_KEY = 'settings';

/** The version of the stored notebook and of a backup. */
export const SCHEMA_VERSION = 1;

export const DEFAULT_SETTINGS = {
  sortOrder: 'newest',
  lastBackupAt: null,
  schemaVersion: SCHEMA_VERSION,
  // Tells a customers value that has gone missing from a fresh install.
  hasSavedCustomers: false,
};

function parseSettings(json) {
  const { sortOrder, lastBackupAt, schemaVersion, hasSavedCustomers } =
    JSON.parse(json);
  return {
    sortOrder: SORT_ORDERS.includes(sortOrder)
      ? sortOrder
      : DEFAULT_SETTINGS.sortOrder,
    lastBackupAt: isTimestamp(lastBackupAt) ? lastBackupAt : null,
    schemaVersion: schemaVersion ?? SCHEMA_VERSION,
    hasSavedCustomers: hasSavedCustomers === true,
  };
}

export async function readSettings(storage) {
  const json = await storage.getItem(SETTINGS_KEY);
  try {
    return json === null ? DEFAULT_SETTINGS : parseSettings(json);
  } catch {
    // Garbled preferences must not lock the owner out of readable customers.
    return { ...DEFAULT_SETTINGS, hasSavedCustomers: true };
  }
}

export const writeSettings = (storage, settings) =>
  storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
