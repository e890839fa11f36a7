import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Message } from '../../../components/Message';
import { NotebookUnavailable } from '../../../components/NotebookUnavailable';
import { Screen, ScreenBody } from '../../../components/Screen';
import { showErrorToast } from '../../../components/ToastHost';
import { ROUTES } from '../../../constants/routes';
import { TEXT } from '../../../constants/text';
import { useNotebook } from '../../../notebook/NotebookProvider';
import { AddButton } from '../components/AddButton';
import { CustomerList } from '../components/CustomerList';
import { ResultCount } from '../components/ResultCount';
import { SearchBar } from '../components/SearchBar';
import { SortChips } from '../components/SortChips';
import { draftFromQuery } from '../draftFromQuery';
import { useRevealAdded } from '../hooks/useRevealAdded';

export function CustomerListScreen({ navigation, route }) {
  const notebook = useNotebook();
  const { entries, query, results, setQuery, settings, changeSettings } =
    notebook;
  const searchBar = useRef(null);
  const list = useRef(null);

  useRevealAdded(list, route.params?.addedId);

  const openCustomer = useCallback(
    id => {
      Keyboard.dismiss();
      navigation.navigate(ROUTES.detail, { id });
    },
    [navigation],
  );

  const addCustomer = () =>
    navigation.navigate(ROUTES.editor, {
      draft: draftFromQuery(entries, searchBar.current.text),
    });

  const chooseSort = useCallback(
    sortOrder =>
      changeSettings({ sortOrder }).catch(() =>
        showErrorToast(TEXT.sort.failed, TEXT.storage.writeHint),
      ),
    [changeSettings],
  );

  const header = <Header title={TEXT.tabs.customers} />;

  if (notebook.status !== 'ready') {
    return (
      <Screen header={header}>
        <ScreenBody>
          <NotebookUnavailable problem={notebook.problem} />
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <SearchBar
        ref={searchBar}
        query={query}
        isClearOfferedBelow={results.isSearch && results.entries.length === 0}
        onSettle={setQuery}
      />
      <CustomerList
        ref={list}
        results={results}
        viewKey={`${settings.sortOrder} ${query}`}
        header={
          <>
            <SortChips chosen={settings.sortOrder} onChoose={chooseSort} />
            <ResultCount results={results} total={entries.length} />
          </>
        }
        empty={
          results.isSearch ? (
            <Message title={TEXT.list.noMatch(query.trim())}>
              <Button
                kind="secondary"
                label={TEXT.list.clearSearch}
                onPress={() => setQuery('')}
              />
            </Message>
          ) : (
            <Message title={TEXT.list.empty} />
          )
        }
        onOpen={openCustomer}
      />
      <AddButton onPress={addCustomer} />
    </Screen>
  );
}
