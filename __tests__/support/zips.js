import { strToU8, zipSync } from 'fflate';

const toBytes = content =>
  ArrayBuffer.isView(content) ? content : strToU8(JSON.stringify(content));

/** A ZIP of files by name. Anything but bytes is written as JSON. */
export const zipOf = (files, options) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [name, toBytes(content)]),
    ),
    options,
  );

export const manifest = fields => ({
  format: 'customer-notebook-backup',
  schemaVersion: 1,
  createdAt: '2026-12-31T09:00:00+09:00',
  recordCount: 0,
  ...fields,
});

export const backupOf = (customers, fields, options) =>
  zipOf(
    {
      'manifest.json': manifest({ recordCount: customers.length, ...fields }),
      'customers.json': customers,
    },
    options,
  );

/** The ZIP with the unzipped size of its last entry changed. */
export function claimingSize(zip, size) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}
