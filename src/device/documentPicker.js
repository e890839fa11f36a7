/**
 * Runs `task` with the picker library, giving null if the owner cancels. The
 * library throws on import where its native code is missing, as in Expo Go.
 */
export async function withDocumentPicker(task) {
  const picker = require('@react-native-documents/picker');
  try {
    return await task(picker);
  } catch (error) {
    if (error?.code === picker.errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
