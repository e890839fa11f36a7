import { useState } from 'react';
import { showErrorToast } from '../../../components/ToastHost';
import { useOneAtATime } from '../../../components/useOneAtATime';
import { TEXT } from '../../../constants/text';
import { FILE_TYPES } from '../../../device/fileTypes';
import { writeFile } from '../../../device/fileWriter';
import { letScreenDraw } from '../../../device/pacing';
import { buildWorkbook, workbookName } from '../workbook/buildWorkbook';

const IDLE = { status: 'idle', scope: 'all', rows: [], percent: 0 };

/** The job's `status` is 'idle', 'building', 'sharing', 'done' or 'error'. */
export function useExportJob() {
  const [job, setJob] = useState(IDLE);
  const runAlone = useOneAtATime();
  const update = changes => setJob(previous => ({ ...previous, ...changes }));

  async function run(scope, rows, handOver) {
    setJob({ status: 'building', scope, rows, percent: 0 });
    try {
      await letScreenDraw();
      const now = new Date();
      const name = workbookName(now);
      const bytes = await buildWorkbook(rows, now, share =>
        update({ percent: Math.floor(100 * share) }),
      );
      const uri = await writeFile(name, bytes);
      update({ status: 'sharing' });
      const outcome = await handOver({ uri, name, type: FILE_TYPES.workbook });
      update({ status: outcome === 'done' ? 'done' : 'idle' });
    } catch {
      update({ status: 'error' });
      showErrorToast(TEXT.export.failed);
    }
  }

  return {
    job,
    isBusy: job.status === 'building' || job.status === 'sharing',
    startExport: (...details) => runAlone(() => run(...details)),
  };
}
