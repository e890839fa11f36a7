import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { SaxesParser } from 'saxes';
import { buildWorkbook } from '../../src/features/export/workbook/buildWorkbook';
import { finishWorkbook } from '../../src/features/export/workbook/finish';
import { layOutRecord } from '../../src/features/export/workbook/rowLayout';
import {
  startSheet,
  writeCells,
} from '../../src/features/export/workbook/writeCells';
import { validCustomer } from '../support/arbitraries';
import { customer, seededCustomers } from '../support/customers';
import { readWorkbook } from '../support/workbooks';

const NOW = new Date('2027-01-06T09:05:00-05:00');
const SHEET = 'xl/worksheets/sheet1.xml';

// Phones have no Buffer, and xlsx encodes text another way without it.
beforeAll(() => {
  const { Buffer } = global;
  global.Buffer = undefined;
  require('xlsx/dist/xlsx.mini.min.js');
  global.Buffer = Buffer;
});

const exported = async records =>
  readWorkbook(await buildWorkbook(records, NOW));

const rowsOf = fields => layOutRecord(customer(fields), 1);
const notesOf = rows => rows.map(row => row.values[5]);

test('the sheet is set up for portrait A4', async () => {
  const { book, sheet } = await exported([customer(), customer()]);
  expect(book.worksheets.map(({ name }) => name)).toEqual(['Customers']);
  expect(sheet.columns.map(({ width }) => width)).toEqual([
    5, 16, 14, 15, 20, 45, 30,
  ]);
  expect(sheet.pageSetup).toMatchObject({
    paperSize: 9,
    orientation: 'portrait',
    fitToPage: true,
    fitToWidth: 1,
    fitToHeight: 0,
    horizontalCentered: true,
    printTitlesRow: '1:1',
    margins: { left: 0.4, right: 0.4, top: 0.5, bottom: 0.65 },
  });
  expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
  expect(sheet.autoFilter).toBe('A1:G3');
  expect(sheet.headerFooter.oddFooter).toBe(
    '&L2027-01-06 09:05&C2 customers&R&P / &N',
  );
});

test('headings are bold, notes wrap, and blank cells keep their borders', async () => {
  const { sheet } = await exported([customer({ consultation: 'a\nb\nc' })]);
  for (const column of 'ABCDEFG') {
    expect(sheet.getCell(`${column}1`).font.bold).toBe(true);
    expect(sheet.getCell(`${column}2`).font.bold).toBeUndefined();
    expect(sheet.getCell(`${column}2`).border.bottom.style).toBe('thin');
  }
  expect(sheet.getCell('F2').alignment).toMatchObject({
    wrapText: true,
    vertical: 'top',
  });
  expect(sheet.getCell('C2').alignment.vertical).toBe('middle');
  expect(sheet.getCell('G2').value).toBeNull();
});

test.each([
  ['2026-01-15T03:00:59.999+09:00', new Date('2026-01-14T13:00:59Z')],
  ['2026-07-15T03:00:00+09:00', new Date('2026-07-14T14:00:00Z')],
  ['1899-01-01T12:00:00-05:00', '1899-01-01 12:00'],
])('Created %s is on the device’s clock', async (createdAt, expected) => {
  const { sheet } = await exported([customer({ createdAt })]);
  expect(sheet.getCell('B2').value).toEqual(expected);
  expect(sheet.getCell('B2').numFmt).toBe('yyyy-mm-dd hh:mm');
});

test.each([
  ...['=1+1', '+82 10', '-2', '@a', '01055550142', '1e5', 'TRUE', '_x0041_']
    .concat(['_x0041_x0042_', '</t></si> &amp;', '  two  spaces ', '😀'])
    .map(text => [text, text]),
  ['a\tb\r\nc\rd', 'a b\nc\nd'],
  ['a\0\x0b\x1f\x7fb\ufffe\uffff', 'ab'],
  ['half \ud83d and \udc00', 'half \ufffd and \ufffd'],
  ['_x00\x0041_', '_x0041_'],
])('%j is the text %j', async (comment, expected) => {
  const { rows } = await exported([customer({ comment })]);
  expect(rows[1][6]).toBe(expected);
});

test('any valid records give well-formed XML and read back whole', async () => {
  const ink = text =>
    text.toWellFormed().replace(/[\s\p{Cc}\ufffe\uffff]/gu, '');
  const fields = ['name', 'phone', 'contact', 'consultation', 'comment'];
  await fc.assert(
    fc.asyncProperty(
      fc.array(validCustomer, { minLength: 1, maxLength: 6 }),
      async records => {
        const bytes = await buildWorkbook(records, NOW);
        for (const file of Object.values(unzipSync(bytes))) {
          const xml = new TextDecoder('utf-8', { fatal: true }).decode(file);
          new SaxesParser({ xmlns: true }).write(xml).close();
        }
        const { sheet, rows } = await readWorkbook(bytes);
        sheet.eachRow(row => expect(row.height).toBeLessThanOrEqual(409.5));
        records.forEach((record, index) => {
          const own = rows.filter(row => row[0] === index + 1);
          fields.forEach((field, offset) => {
            const cells = offset < 3 ? own.slice(0, 1) : own;
            const text = cells.map(row => row[offset + 2] ?? '').join('');
            expect(ink(text)).toBe(ink(record[field]));
          });
        });
      },
    ),
    { numRuns: 60 },
  );
});

describe('row heights', () => {
  test.each([
    ['one Latin line', 'Trim', 20],
    ['one Korean line', '커트', 22],
    ['17 Korean letters', '가'.repeat(17), 38],
    ['words that wrap whole', `${'가'.repeat(9)} `.repeat(3).trim(), 55],
    ['narrow letters', 'i'.repeat(70), 20],
    ['wide letters', 'W'.repeat(70), 64],
    ['24 Korean lines', Array(24).fill('가').join('\n'), 401],
  ])('%s', (_, consultation, height) => {
    expect(rowsOf({ name: 'Kim', consultation })).toMatchObject([{ height }]);
  });
});

describe('a record too tall for one row', () => {
  test('continues in unmerged rows that repeat its first cells in grey', async () => {
    const lines = Array.from({ length: 25 }, (_, index) => `방문 ${index}`);
    const { sheet, rows } = await exported([
      customer({ phone: '010', consultation: lines.join('\n'), comment: 'c' }),
      customer(),
    ]);
    expect(rows.slice(1).map(row => row[0])).toEqual([1, 1, 2]);
    expect(rows[2].slice(0, 5)).toEqual(rows[1].slice(0, 5));
    expect(`${rows[1][5]}\n${rows[2][5]}`).toBe(lines.join('\n'));
    expect([rows[1][6], rows[2][6]]).toEqual(['c', null]);
    expect(
      ['C2', 'C3', 'F3'].map(cell => sheet.getCell(cell).font.color.argb),
    ).toEqual(['FF000000', 'FF6B6B6B', 'FF000000']);
    expect(sheet.hasMerges).toBe(false);
  });

  test('is cut between words', () => {
    const consultation = 'appointment '.repeat(400).trim();
    expect(notesOf(rowsOf({ consultation })).join(' ')).toBe(consultation);
  });

  test.each(['😀', '👩‍👩‍👧', '🇰🇷', '👍🏽', 'e\u0301', '\u1112\u1161\u11ab'])(
    'is never cut inside %s',
    character => {
      const consultation = character.repeat(5000 / character.length);
      const notes = notesOf(rowsOf({ consultation }));
      expect(notes.length).toBeGreaterThan(1);
      expect(notes.join('')).toBe(consultation);
      expect(notes.filter(note => note.length % character.length)).toEqual([]);
    },
  );
});

test('a long export reports rising progress and leaves every row free to refit', async () => {
  const progress = [];
  const bytes = await buildWorkbook(seededCustomers(2000), NOW, share =>
    progress.push(share),
  );
  expect(progress.length).toBeGreaterThan(1);
  expect(progress).toEqual(progress.toSorted((a, b) => a - b));
  expect(strFromU8(unzipSync(bytes)[SHEET])).not.toMatch(/customHeight|<v><\//);
  expect((await readWorkbook(bytes)).rows.at(-1)[0]).toBe(2000);
});

test.each([
  [SHEET, '<sheetViews>'],
  [SHEET, '<pageMargins'],
  [SHEET, 'customHeight'],
  ['xl/styles.xml', 'style-'],
])('finishing throws if %s lacks %s', async (name, expected) => {
  const files = unzipSync(Uint8Array.from(writeCells(startSheet())));
  files[name] = strToU8(strFromU8(files[name]).replaceAll(expected, ''));
  await expect(
    finishWorkbook(zipSync(files), { count: 0, now: NOW }),
  ).rejects.toThrow(/^xlsx wrote/);
});
