import { randomUUID } from 'node:crypto';
import { createNotebook } from '../../src/notebook/storage/notebook';

/** The notebook as a launch of the app finds it in `storage`. */
export async function openNotebook(storage) {
  const notebook = createNotebook({ storage, createId: randomUUID });
  await notebook.opened;
  return notebook;
}

export const recordsOf = notebook => notebook.getState().catalogue.records;

export const storedRecords = async storage =>
  recordsOf(await openNotebook(storage));
