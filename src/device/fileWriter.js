import { Directory, File, Paths } from 'expo-file-system';
import { createId } from './ids';

const outbox = () => new Directory(Paths.cache, 'outbox');

/**
 * Resolves with the file's URI once all of it is written. Each file has its own
 * folder, so a second one in the same minute cannot overwrite one being read.
 */
export async function writeFile(name, bytes) {
  const folder = new Directory(outbox(), createId());
  folder.create({ intermediates: true });
  try {
    const file = new File(folder, name);
    await file.write(bytes);
    // Android writes once, which stops short without an error if the disk fills.
    if (file.size !== bytes.length) {
      throw new Error('The file was only partly written');
    }
    return file.uri;
  } catch (error) {
    folder.delete();
    throw error;
  }
}

/** Deletes every file written so far. */
export async function clearFiles() {
  const folder = outbox();
  if (folder.exists) {
    folder.delete();
  }
}
