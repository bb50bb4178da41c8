import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 200;

/**
 * The state of a search field. `searchText` is `text`, trimmed, once typing has
 * paused; `submitText` sets both at once.
 */
export const useSearchText = (initialText = '') => {
  const [text, setText] = useState(initialText);
  const [searchText, setSearchText] = useState(initialText.trim());
  const setSearchTextDebounced = useMemo(
    () => debounce(setSearchText, SEARCH_DEBOUNCE_MS),
    [],
  );
  useEffect(() => setSearchTextDebounced.cancel, [setSearchTextDebounced]);

  const changeText = newText => {
    setText(newText);
    setSearchTextDebounced(newText.trim());
    if (newText.trim() === '') {
      setSearchTextDebounced.flush();
    }
  };
  const submitText = newText => {
    changeText(newText);
    setSearchTextDebounced.flush();
  };

  return { text, searchText, changeText, submitText };
};
