import fc from 'fast-check';
import {
  EMPTY_CATALOGUE,
  entriesInOrder,
  updateCatalogue,
} from '../../src/notebook/catalogue';
import { SORT_ORDERS } from '../../src/notebook/sort';
import cases from '../fixtures/cases.json';
import { customer, seededCustomers } from '../support/customers';

const catalogueOf = records => updateCatalogue(EMPTY_CATALOGUE, records);
const inOrder = (catalogue, order) =>
  entriesInOrder(catalogue, order).map(entry => entry.record);
const sorted = (records, order) => inOrder(catalogueOf(records), order);

test.each(cases.sortByName)(
  'sorts $names by name',
  ({ names, ...expected }) => {
    const records = names.map(name => customer({ name }));
    expect(sorted(records, 'name').map(({ name }) => name)).toEqual(
      expected.sorted,
    );
  },
);

test('times compare as instants, not as text', () => {
  const seoul = customer({ createdAt: '2026-05-02T08:00:00+09:00' });
  const london = customer({ createdAt: '2026-05-01T23:30:00+00:00' });
  expect(sorted([seoul, london], 'newest')).toEqual([london, seoul]);
  expect(sorted([london, seoul], 'oldest')).toEqual([seoul, london]);
  expect(sorted([seoul, london], 'updated')).toEqual([london, seoul]);
});

test('ties are broken by createdAt, newest first', () => {
  const same = { name: 'Kim', updatedAt: '2027-01-01T00:00:00Z' };
  const [older, newer] = [customer(same), customer(same)];
  expect(sorted([older, newer], 'name')).toEqual([newer, older]);
  expect(sorted([older, newer], 'updated')).toEqual([newer, older]);
});

test('after any changes each order is what sorting afresh gives', () => {
  const day = fc.constantFrom('2026-01-01T00:00:00Z', '2026-01-02T00:00:00Z');
  const fields = fc.record({
    name: fc.constantFrom('가', '나', 'a', 'A', 'é', 'e\u0301'),
    createdAt: day,
    updatedAt: day,
  });
  const change = fc.tuple(fc.nat(20), fc.nat(2), fc.array(fields));
  fc.assert(
    fc.property(fc.array(change), changes => {
      let catalogue = EMPTY_CATALOGUE;
      for (const [start, removed, added] of changes) {
        const records = catalogue.records.toSpliced(
          start,
          removed,
          ...added.map(customer),
        );
        catalogue = updateCatalogue(catalogue, records);
        for (const order of SORT_ORDERS) {
          expect(inOrder(catalogue, order)).toEqual(sorted(records, order));
        }
      }
    }),
    { numRuns: 50 },
  );
});

test('a save among 10,000 names takes at most 20 collator calls', () => {
  const { compare } = new Intl.Collator();
  let calls = 0;
  const spy = jest
    .spyOn(Intl.Collator.prototype, 'compare', 'get')
    .mockReturnValue((a, b) => {
      calls++;
      return compare(a, b);
    });
  const records = seededCustomers(10_000);
  const catalogue = catalogueOf(records);
  entriesInOrder(catalogue, 'name');
  calls = 0;
  const renamed = records.with(5000, { ...records[5000], name: '마동석' });
  entriesInOrder(updateCatalogue(catalogue, renamed), 'name');
  spy.mockRestore();
  expect(calls).toBeGreaterThan(0);
  expect(calls).toBeLessThanOrEqual(20);
});
