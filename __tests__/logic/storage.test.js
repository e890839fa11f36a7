import fc from 'fast-check';
import { VALUE_LIMIT } from '../../src/notebook/storage/parts';
import { customer, seededCustomers } from '../support/customers';
import { createMemoryStorage } from '../support/memoryStorage';
import { openNotebook, recordsOf, storedRecords } from '../support/notebooks';

const append = record => records => [...records, record];
const partKeys = storage =>
  [...storage.values.keys()].filter(key => key.startsWith('customers.part.'));
const listedKeys = storage =>
  JSON.parse(storage.values.get('customers') ?? '[]').parts ?? [];

async function notebookOf(records) {
  const storage = createMemoryStorage();
  const notebook = await openNotebook(storage);
  await notebook.replaceAll(records);
  storage.writes.length = 0;
  return { storage, notebook };
}

const longNote = fields =>
  customer({ consultation: '가'.repeat(5000), ...fields });
const longNotes = count => Array.from({ length: count }, () => longNote());

/** Changes that cross the line between one value and parts, in both directions. */
const anyChange = fc.oneof(
  fc.nat(60).map(count => {
    const added = longNotes(count);
    return records => [...records, ...added];
  }),
  fc
    .nat()
    .map(
      at => records =>
        records.map((record, index) =>
          index === at % records.length
            ? { ...record, comment: '나'.repeat(2000) }
            : record,
        ),
    ),
  fc.tuple(fc.nat(), fc.constantFrom(1, 1, 30, 200)).map(
    ([at, count]) =>
      records =>
        records.toSpliced(at % (records.length + 1), count),
  ),
);

test('a small notebook is the plain array under one key', async () => {
  const records = [customer(), customer()];
  const { storage } = await notebookOf(records);
  expect([...storage.values.keys()]).toEqual(['customers', 'settings']);
  expect(JSON.parse(storage.values.get('customers'))).toEqual(records);
});

test('the customers value never shrinks into iOS’s index', async () => {
  const { storage } = await notebookOf([]);
  expect(storage.values.get('customers').length).toBeGreaterThan(1024);
});

test('10,000 Korean records reload, and one save writes one part', async () => {
  const records = seededCustomers(10_000);
  const { storage } = await notebookOf(records);
  const notebook = await openNotebook(storage);
  expect(recordsOf(notebook)).toEqual(records);

  for (const change of [
    append(longNote()),
    current => current.with(0, { ...current[0], comment: '다'.repeat(2000) }),
    current => current.toSpliced(5000, 1),
  ]) {
    const before = partKeys(storage);
    storage.writes.length = 0;
    await notebook.changeRecords(change);
    const bytes = storage.writes.reduce((sum, write) => sum + write.bytes, 0);
    expect(bytes).toBeLessThan(1_000_000);
    expect(before.filter(key => !storage.values.has(key))).toHaveLength(1);
  }
  expect(await storedRecords(storage)).toEqual(recordsOf(notebook));
});

test('any run of changes reloads exactly, in values within the limit', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyChange), async changes => {
      const { storage, notebook } = await notebookOf([]);
      let expected = [];
      for (const change of changes) {
        expected = change(expected);
        await notebook.changeRecords(change);
        expect(partKeys(storage).sort()).toEqual(listedKeys(storage).sort());
        expect(partKeys(storage).length === 0).toBe(
          JSON.stringify(expected).length <= VALUE_LIMIT,
        );
        for (const value of storage.values.values()) {
          expect(value.length).toBeLessThanOrEqual(VALUE_LIMIT);
        }
      }
      expect(await storedRecords(storage)).toEqual(expected);
    }),
    { numRuns: 30 },
  );
});

describe('when each write of a save goes wrong in turn', () => {
  const anySave = fc.tuple(fc.constantFrom(0, 1, 48, 49, 130), anyChange);

  /** Runs `check` once for each write that the save makes. */
  const forEachWrite = check =>
    fc.assert(
      fc.asyncProperty(anySave, async ([count, change]) => {
        const before = longNotes(count);
        const after = change(before);
        for (let doomed = 0, writes = 1; doomed < writes; doomed++) {
          const { storage, notebook } = await notebookOf(before);
          writes = 0;
          const isDoomed = () => writes++ === doomed;
          await check({ storage, notebook, change, before, after, isDoomed });
        }
      }),
      { numRuns: 25 },
    );

  test('a failure leaves what the owner was told, and no stray part', async () => {
    await forEachWrite(async ({ storage, notebook, isDoomed, ...save }) => {
      storage.beforeWrite = () => isDoomed() && Promise.reject(new Error());
      const told = await notebook.changeRecords(save.change).then(
        () => save.after,
        () => save.before,
      );
      storage.freeDisk();
      expect(recordsOf(notebook)).toEqual(told);
      expect(await storedRecords(storage)).toEqual(told);
      expect(partKeys(storage).sort()).toEqual(listedKeys(storage).sort());

      const extra = customer();
      await notebook.changeRecords(append(extra));
      expect(await storedRecords(storage)).toEqual([...told, extra]);
    });
  });

  test('a crash leaves the old notebook or the new, never a mix', async () => {
    await forEachWrite(async ({ storage, notebook, isDoomed, ...save }) => {
      let disk;
      storage.beforeWrite = () => {
        disk = isDoomed() ? storage.snapshot() : disk;
      };
      await notebook.changeRecords(save.change);
      const rebooted = createMemoryStorage(disk);
      const reopened = await openNotebook(rebooted);
      expect(reopened.getState().status).toBe('ready');
      expect([save.before, save.after]).toContainEqual(recordsOf(reopened));
      expect(partKeys(rebooted).sort()).toEqual(listedKeys(rebooted).sort());
    });
  });
});

test('overlapping saves all land, whichever write is slower', async () => {
  const { storage, notebook } = await notebookOf([]);
  const delays = [20, 0, 10];
  storage.beforeWrite = () =>
    new Promise(resolve => setTimeout(resolve, delays.shift()));
  const added = [customer(), customer()];
  await Promise.all([
    notebook.changeRecords(append(added[0])),
    notebook.changeSettings({ sortOrder: 'name' }),
    notebook.changeRecords(append(added[1])),
    notebook.changeSettings({ lastBackupAt: '2027-01-01T00:00:00Z' }),
  ]);
  const reopened = await openNotebook(storage);
  expect(recordsOf(reopened)).toEqual(added);
  expect(reopened.getState().settings).toMatchObject({
    sortOrder: 'name',
    lastBackupAt: '2027-01-01T00:00:00Z',
  });
});

describe('an unreadable notebook', () => {
  const set = (key, value) => storage => storage.values.set(key, value);
  const failReadsOf = prefix => storage => {
    storage.beforeRead = key =>
      key.startsWith(prefix) && Promise.reject(new Error());
  };
  const DAMAGE = {
    'a failed read': failReadsOf('customers'),
    'a failed read of a part': failReadsOf('customers.part.'),
    'a failed read of the settings': failReadsOf('settings'),
    'a missing part': storage => storage.values.delete(partKeys(storage)[1]),
    'a cut-off part': storage => set(partKeys(storage)[0], '[{"id')(storage),
    'unparsable JSON': set('customers', '{"parts":['),
    'JSON of another shape': set('customers', '{}'),
    'a list of something else': set('customers', '[{"name":1},null]'),
    'a key that has gone': storage => storage.values.delete('customers'),
  };

  test.each(Object.keys(DAMAGE))(
    'after %s it takes no write but Replace all',
    async kind => {
      const { storage } = await notebookOf(longNotes(120));
      DAMAGE[kind](storage);
      const before = storage.snapshot();
      const notebook = await openNotebook(storage);
      expect(notebook.getState()).toMatchObject({
        status: 'unreadable',
        problem: 'damaged',
      });
      await expect(
        notebook.changeRecords(append(customer())),
      ).rejects.toThrow();
      await expect(
        notebook.changeSettings({ sortOrder: 'name' }),
      ).rejects.toThrow();
      expect(storage.snapshot()).toEqual(before);

      const restored = [customer()];
      await notebook.replaceAll(restored);
      storage.beforeRead = () => {};
      expect(await storedRecords(storage)).toEqual(restored);
    },
  );

  test('one from a newer version is not even replaced', async () => {
    const values = { settings: '{"schemaVersion":2}', customers: '[]' };
    const storage = createMemoryStorage(values);
    const notebook = await openNotebook(storage);
    expect(notebook.getState().problem).toBe('newer');
    await expect(notebook.replaceAll([customer()])).rejects.toThrow();
    expect(storage.snapshot()).toEqual(values);
  });
});

test('garbled settings do not lock the owner out', async () => {
  const records = [customer()];
  const { storage } = await notebookOf(records);
  storage.values.set('settings', '{"sortOr');
  expect(await storedRecords(storage)).toEqual(records);
});
