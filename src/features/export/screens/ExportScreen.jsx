import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { NotebookUnavailable } from '../../../components/NotebookUnavailable';
import { Notice } from '../../../components/Notice';
import { Screen, ScreenBody } from '../../../components/Screen';
import { ShareActions } from '../../../components/ShareActions';
import { StatusLine } from '../../../components/StatusLine';
import { TEXT } from '../../../constants/text';
import { useNotebook } from '../../../notebook/NotebookProvider';
import { ScopeOption } from '../components/ScopeOption';
import { useExportJob } from '../hooks/useExportJob';

export function ExportScreen() {
  const { status, problem, entries, query, results, settings } = useNotebook();
  const { job, isBusy, startExport } = useExportJob();
  const [choice, setChoice] = useState('all');

  // A choice of search results with no hits stays chosen, and exports nothing:
  // falling back to all records would share more than the owner meant to.
  const scope = results.isSearch ? choice : 'all';
  const chosen = scope === 'all' ? entries : results.entries;
  const found = results.entries.length;

  const exportChosen = handOver =>
    startExport(
      scope,
      chosen.map(entry => entry.record),
      handOver,
    );

  function describeJob() {
    if (job.status === 'building') {
      return TEXT.export.building(job.percent);
    }
    return chosen.length === 0
      ? TEXT.export.nothing
      : TEXT.export.outcome(TEXT.export.sorts[settings.sortOrder]);
  }

  return (
    <Screen header={<Header title={TEXT.tabs.export} />}>
      <ScreenBody>
        {status === 'ready' ? (
          <Card>
            <AppText variant="title">{TEXT.customers(entries.length)}</AppText>
            <View
              role="radiogroup"
              aria-label={TEXT.export.scope}
              style={styles.options}
            >
              <ScopeOption
                label={TEXT.export.all}
                isChosen={scope === 'all'}
                isDisabled={isBusy}
                onChoose={() => setChoice('all')}
              />
              {results.isSearch && (
                <ScopeOption
                  label={TEXT.export.filtered}
                  detail={TEXT.export.filteredDetail(
                    query.trim(),
                    results.isClose
                      ? TEXT.list.closeMatches(found)
                      : TEXT.customers(found),
                  )}
                  isChosen={scope === 'filtered'}
                  isDisabled={isBusy}
                  onChoose={() => setChoice('filtered')}
                />
              )}
            </View>
            <StatusLine>{describeJob()}</StatusLine>
            <ShareActions
              label={TEXT.export.start}
              isBusy={isBusy}
              isDisabled={chosen.length === 0}
              onStart={exportChosen}
            />
          </Card>
        ) : (
          <NotebookUnavailable problem={problem} />
        )}
        <Notice {...TEXT.sharing.warning} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { gap: 8 } });
