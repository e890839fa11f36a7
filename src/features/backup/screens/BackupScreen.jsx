import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Header } from '../../../components/Header';
import { Message } from '../../../components/Message';
import { NotebookUnavailable } from '../../../components/NotebookUnavailable';
import { Notice } from '../../../components/Notice';
import { Screen, ScreenBody } from '../../../components/Screen';
import { ShareActions } from '../../../components/ShareActions';
import { formatDateTime } from '../../../constants/dates';
import { TEXT } from '../../../constants/text';
import { useNotebook } from '../../../notebook/NotebookProvider';
import { canReplaceAll } from '../../../notebook/storage/notebook';
import { RestorePreview } from '../components/RestorePreview';
import { useCreateBackup } from '../hooks/useCreateBackup';
import { useRestoreJob } from '../hooks/useRestoreJob';

export function BackupScreen() {
  const notebook = useNotebook();
  const { isCreating, createBackup } = useCreateBackup();
  const { job, pickBackup, applyBackup, cancelRestore } = useRestoreJob();
  const { lastBackupAt } = notebook.settings;
  const isReadable = notebook.status === 'ready';
  const isChecking = job.status === 'picked';

  const actions = (
    <>
      {!isReadable && <NotebookUnavailable problem={notebook.problem} />}
      {job.fault && <Message isAlert {...job.fault} />}
      <Card>
        <Fact
          label={TEXT.backup.last}
          value={
            lastBackupAt ? formatDateTime(lastBackupAt) : TEXT.backup.never
          }
        >
          {lastBackupAt && (
            <AppText variant="small" tone="softInk">
              {TEXT.backup.lastHint}
            </AppText>
          )}
        </Fact>
        <ShareActions
          label={TEXT.backup.create}
          isBusy={isCreating}
          isDisabled={!isReadable || isChecking}
          onStart={createBackup}
        />
        <Button
          kind="secondary"
          label={TEXT.backup.restore}
          isBusy={isChecking}
          isDisabled={!canReplaceAll(notebook) || isCreating}
          onPress={pickBackup}
        />
      </Card>
    </>
  );

  // The key returns the page to its top, where a preview or a refusal appears.
  return (
    <Screen header={<Header title={TEXT.tabs.backup} />}>
      <ScreenBody key={job.incoming || job.fault ? 'answer' : 'actions'}>
        {job.incoming ? (
          <RestorePreview
            job={job}
            onApply={applyBackup}
            onCancel={cancelRestore}
          />
        ) : (
          actions
        )}
        <Notice {...TEXT.backup.notice} />
        <Notice {...TEXT.sharing.warning} />
      </ScreenBody>
    </Screen>
  );
}
