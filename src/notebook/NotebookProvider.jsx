import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { createId } from '../device/ids';
import { storage } from '../device/storage';
import { entriesInOrder } from './catalogue';
import { prepareSearch, search } from './search/search';
import { createNotebook } from './storage/notebook';

// Leaves the first cards to be drawn before the search text is prepared.
const PREPARE_DELAY_MS = 100;

const NotebookContext = createContext(null);

export function NotebookProvider({ children }) {
  const [notebook] = useState(() => createNotebook({ storage, createId }));
  const { status, problem, catalogue, settings } = useSyncExternalStore(
    notebook.subscribe,
    notebook.getState,
  );
  const [query, setQuery] = useState('');

  const entries = entriesInOrder(catalogue, settings.sortOrder);
  const results = useMemo(() => search(entries, query), [entries, query]);

  useEffect(() => {
    const timer = setTimeout(
      () => prepareSearch(catalogue.entries),
      PREPARE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [catalogue]);

  const value = useMemo(
    () => ({
      status,
      problem,
      settings,
      records: catalogue.records,
      entries,
      query,
      results,
      setQuery,
      changeRecords: notebook.changeRecords,
      changeSettings: notebook.changeSettings,
      replaceAll: notebook.replaceAll,
    }),
    [status, problem, settings, catalogue, entries, query, results, notebook],
  );

  return <NotebookContext value={value}>{children}</NotebookContext>;
}

/**
 * `records` are in stored order and `entries` in the chosen sort. `results` is
 * what the list shows for `query`, the search text once typing has paused.
 */
export const useNotebook = () => useContext(NotebookContext);
