import { StyleSheet } from 'react-native';
import { AppBar, SearchField } from '../../components/common';
import Screen from '../../components/layout/Screen';
import SearchResults from '../../components/search/SearchResults';
import SearchStart from '../../components/search/SearchStart';
import { spacing } from '../../constants';
import { useRecentSearches } from '../../features/search/useRecentSearches';
import { useSearchText } from '../../features/search/useSearchText';

const SearchScreen = ({ navigation, route }) => {
  const { text, searchText, changeText, submitText } = useSearchText(
    route.params?.query,
  );
  const { recentSearches, addRecentSearch, clearRecentSearches } =
    useRecentSearches();

  const submitSearch = newText => {
    submitText(newText);
    addRecentSearch(newText.trim());
  };

  const searchField = (
    <SearchField
      autoFocus
      placeholder="Design number or name"
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => submitSearch(text)}
    />
  );

  return (
    <Screen
      header={
        <AppBar
          title={searchField}
          onBack={() => navigation.goBack()}
          style={styles.bar}
        />
      }
    >
      {searchText ? (
        <SearchResults
          searchText={searchText}
          onResultPress={() => addRecentSearch(searchText)}
        />
      ) : (
        <SearchStart
          recentSearches={recentSearches}
          onSelect={submitSearch}
          onClear={clearRecentSearches}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.sm },
});

export default SearchScreen;
