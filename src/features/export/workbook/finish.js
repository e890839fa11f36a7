import { Zip, ZipDeflate, strFromU8, strToU8, unzipSync } from 'fflate';
import { breathe, forEachPaced } from '../../../device/pacing';
import { finishRows, finishSheetEnd, finishSheetStart } from './pageSetup';
import { buildStyles } from './styles';

const SHEET = 'xl/worksheets/sheet1.xml';
const STYLES = 'xl/styles.xml';

const CHUNK_BYTES = 16_384;

// Deflating is most of an export's time, so it gets the quickest setting.
const DEFLATE = { level: 1, mem: 4 };

/*
 * A chunk is `bytes` to write, the `size` of what they were made from, and
 * whether it `isLast` in its file.
 */

function* plainChunks(file) {
  for (let start = 0; start < file.length; start += CHUNK_BYTES) {
    const bytes = file.subarray(start, start + CHUNK_BYTES);
    const isLast = start + CHUNK_BYTES >= file.length;
    yield { bytes, size: bytes.length, isLast };
  }
}

// The owner's text is all in the shared strings, so the sheet is ASCII and its
// characters can be counted as bytes. Each chunk ends before a row.
function* sheetChunks(file, count, now) {
  for (let start = 0; start < file.length;) {
    const text = strFromU8(file.subarray(start, start + CHUNK_BYTES));
    const isLast = start + CHUNK_BYTES >= file.length;
    const size = isLast ? text.length : text.lastIndexOf('<row ');
    let xml = finishRows(text.slice(0, size));
    xml = start === 0 ? finishSheetStart(xml) : xml;
    xml = isLast ? finishSheetEnd(xml, count, now) : xml;
    yield { bytes: strToU8(xml), size, isLast };
    start += size;
  }
}

function joinBytes(pieces) {
  const all = new Uint8Array(sumOfLengths(pieces));
  pieces.reduce((offset, piece) => {
    all.set(piece, offset);
    return offset + piece.length;
  }, 0);
  return all;
}

const sumOfLengths = pieces =>
  pieces.reduce((sum, piece) => sum + piece.length, 0);

/**
 * Adds the styles and print settings that xlsx leaves out, and compresses the
 * workbook. Throws if xlsx's XML is not as expected.
 */
export async function finishWorkbook(plain, { count, now, sliceMs, onShare }) {
  const files = unzipSync(plain);
  if (!files[SHEET] || !files[STYLES]) {
    throw new Error('xlsx wrote a workbook without its sheet or styles');
  }
  files[STYLES] = strToU8(buildStyles(strFromU8(files[STYLES])));
  await breathe();

  const output = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    output.push(bytes);
  });

  // An entry must be finished before the next is added, or the ZIP is cut short.
  function* entryChunks() {
    for (const [name, file] of Object.entries(files)) {
      const entry = new ZipDeflate(name, DEFLATE);
      zip.add(entry);
      const chunks =
        name === SHEET ? sheetChunks(file, count, now) : plainChunks(file);
      for (const chunk of chunks) {
        yield { entry, ...chunk };
      }
    }
  }

  const total = sumOfLengths(Object.values(files));
  let done = 0;
  await forEachPaced(
    entryChunks(),
    ({ entry, bytes, size, isLast }) => {
      entry.push(bytes, isLast);
      done += size;
    },
    { sliceMs, onPause: () => onShare(done / total) },
  );
  zip.end();
  return joinBytes(output);
}
