import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useNotebook } from '../../../notebook/NotebookProvider';

/** Brings a new customer's card into view, clearing a search that hides it. */
export function useRevealAdded(list, addedId) {
  const { results, setQuery } = useNotebook();
  const isFocused = useIsFocused();
  const revealedId = useRef(null);

  useEffect(() => {
    if (!isFocused || !addedId || addedId === revealedId.current) {
      return;
    }
    const index = results.entries.findIndex(
      entry => entry.record.id === addedId,
    );
    if (index < 0 && results.isSearch) {
      setQuery('');
      return;
    }
    revealedId.current = addedId;
    list.current.showCard(index);
  }, [addedId, isFocused, list, results, setQuery]);
}
