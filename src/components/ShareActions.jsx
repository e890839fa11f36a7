import { TEXT } from '../constants/text';
import { needsSaveToFiles, saveToFiles, shareFile } from '../device/shareSheet';
import { Button } from './Button';
import { showToast } from './ToastHost';

// Unlike the share sheet, the picker can tell that the file was saved.
async function saveAndSaySo(file) {
  const outcome = await saveToFiles(file);
  if (outcome === 'done') {
    showToast(TEXT.sharing.saved);
  }
  return outcome;
}

/**
 * The buttons that make a file and hand it over. `onStart` gets the function
 * to call with the written file, which resolves with 'done' or 'cancelled'.
 */
export function ShareActions({ label, isBusy, isDisabled, onStart }) {
  return (
    <>
      <Button
        label={label}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={() => onStart(shareFile)}
      />
      {needsSaveToFiles() && (
        <Button
          kind="secondary"
          label={TEXT.sharing.saveToFiles}
          isDisabled={isDisabled || isBusy}
          onPress={() => onStart(saveAndSaySo)}
        />
      )}
    </>
  );
}
