import { useState } from 'react';
import { showErrorToast } from '../../../components/ToastHost';
import { useOneAtATime } from '../../../components/useOneAtATime';
import { toTimestamp } from '../../../constants/dates';
import { TEXT } from '../../../constants/text';
import { FILE_TYPES } from '../../../device/fileTypes';
import { writeFile } from '../../../device/fileWriter';
import { letScreenDraw } from '../../../device/pacing';
import { useNotebook } from '../../../notebook/NotebookProvider';
import { backupName, writeBackup } from '../archive/writeBackup';
import { describeRefusal } from '../describeRefusal';

export function useCreateBackup() {
  const { records, changeSettings } = useNotebook();
  const [isCreating, setIsCreating] = useState(false);
  const runAlone = useOneAtATime();

  async function run(handOver) {
    setIsCreating(true);
    try {
      await letScreenDraw();
      const now = new Date();
      const name = backupName(now);
      const uri = await writeFile(name, writeBackup(records, now));
      if ((await handOver({ uri, name, type: FILE_TYPES.zip })) === 'done') {
        await changeSettings({ lastBackupAt: toTimestamp(now) }).catch(() =>
          showErrorToast(TEXT.backup.dateNotSaved, TEXT.storage.writeHint),
        );
      }
    } catch (error) {
      const { detail } = describeRefusal(error, {});
      showErrorToast(TEXT.backup.failed, detail);
    }
    setIsCreating(false);
  }

  return {
    isCreating,
    createBackup: handOver => runAlone(() => run(handOver)),
  };
}
