import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { withDocumentPicker } from './documentPicker';

const PLATFORMS = {
  // Android apps label a ZIP in several ways, so it is judged by its content.
  android: {
    mode: 'open',
    otherTypes: ['application/x-zip-compressed', 'application/octet-stream'],
  },
  ios: { mode: 'import', otherTypes: [] },
};

/**
 * Null if the owner cancels. Otherwise the file's `size` (0 if unknown),
 * `read()` for its bytes, and `release()` to call when done with it.
 */
export const pickZip = () =>
  withDocumentPicker(async picker => {
    const { mode, otherTypes } = Platform.select(PLATFORMS);
    const [{ uri, size }] = await picker.pick({
      mode,
      type: [picker.types.zip, ...otherTypes],
    });
    const file = new File(uri);
    return {
      size: size ?? 0,
      read: () => file.bytes(),
      async release() {
        // Only an import is our own copy. Anything else is the owner's file.
        if (mode === 'import') {
          file.delete();
        }
      },
    };
  });
