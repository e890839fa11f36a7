import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const run = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' });

/** Prints a download with LibreOffice, changing no setting, into `folder`. */
export async function printWorkbook(download, folder) {
  const [book, pdf, profile] = ['book.xlsx', 'book.pdf', 'profile'].map(name =>
    path.join(folder, name),
  );
  await download.saveAs(book);
  run(
    'soffice',
    `-env:UserInstallation=${pathToFileURL(profile)}`,
    ...['--headless', '--convert-to', 'pdf', '--outdir', folder, book],
  );
  const sizes = run('pdfinfo', '-l', '9999', pdf).matchAll(
    /size: +([\d.]+) x ([\d.]+) pts/g,
  );
  return {
    pdf,
    sizes: [...sizes].map(([, ...size]) => size.map(Math.round).join(' × ')),
    pages: run('pdftotext', '-raw', pdf, '-').split('\f').slice(0, -1),
  };
}
