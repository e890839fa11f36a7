import { buf as crc32 } from 'crc-32';
import { unzipSync } from 'fflate';
import { LIMIT_BYTES, refusal } from './format';

const END_OF_DIRECTORY = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;

/** The first `count` CRCs of the ZIP's directory, which fflate does not report. */
function readCrcs(zip, count) {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const short = offset => view.getUint16(offset, true);
  const long = offset => view.getUint32(offset, true);

  let end = zip.length - 22;
  while (long(end) !== END_OF_DIRECTORY) {
    end--;
  }
  const isZip64 = end >= 20 && long(end - 20) === ZIP64_LOCATOR;
  let header = isZip64 ? long(long(end - 12) + 48) : long(end + 16);
  return Array.from({ length: count }, () => {
    const crc = view.getInt32(header + 16, true);
    header += 46 + short(header + 28) + short(header + 30) + short(header + 32);
    return crc;
  });
}

function unzipping(work) {
  try {
    return work();
  } catch {
    throw refusal('notZip');
  }
}

/** Each file's `name`, `originalSize` and `crc`, with nothing inflated. */
export const listEntries = zip =>
  unzipping(() => {
    const entries = [];
    unzipSync(zip, {
      filter(entry) {
        entries.push(entry);
        return false;
      },
    });
    const crcs = readCrcs(zip, entries.length);
    return entries.map((entry, index) => ({ ...entry, crc: crcs[index] }));
  });

/** An entry's bytes, checked for size before inflating and for damage after. */
export function readEntry(zip, { name, originalSize, crc }) {
  if (originalSize > LIMIT_BYTES) {
    throw refusal('tooLarge');
  }
  const bytes = unzipping(
    () => unzipSync(zip, { filter: entry => entry.name === name })[name],
  );
  if (crc32(bytes) !== crc) {
    throw refusal('damaged');
  }
  return bytes;
}
