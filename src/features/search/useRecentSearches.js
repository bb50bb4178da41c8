import uniqBy from 'lodash/uniqBy';
import { usePreference } from '../preferences/usePreference';
import { foldText } from './searchTerms';

const MAX_RECENT_SEARCH_COUNT = 8;
const NO_SEARCHES = [];

/** The account's latest distinct searches on this phone, newest first. */
export const useRecentSearches = () => {
  const [recentSearches, setRecentSearches] = usePreference(
    'recentSearches',
    NO_SEARCHES,
  );
  return {
    recentSearches,
    addRecentSearch: searchText =>
      setRecentSearches(
        uniqBy([searchText, ...recentSearches].filter(Boolean), foldText).slice(
          0,
          MAX_RECENT_SEARCH_COUNT,
        ),
      ),
    clearRecentSearches: () => setRecentSearches(NO_SEARCHES),
  };
};
