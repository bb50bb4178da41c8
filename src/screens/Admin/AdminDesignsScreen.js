import FileUp from 'lucide-react-native/icons/file-up';
import Gem from 'lucide-react-native/icons/gem';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DesignRow from '../../components/catalogue/DesignRow';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  PagedList,
  SearchField,
  SkeletonRows,
  Tag,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { spacing } from '../../constants';
import { useSearchText } from '../../features/search/useSearchText';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../store/api';

const ACTIVE_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: true, label: 'Active' },
  { value: false, label: 'Inactive' },
];

const renderStatusTag = design => {
  if (!design.active) {
    return <Tag label="Inactive" tone="neutral" />;
  }
  return !design.thumbnailUrl && <Tag label="No photo" tone="warning" />;
};

const AdminDesignsScreen = ({ navigation }) => {
  const { text, searchText, changeText } = useSearchText();
  const [active, setActive] = useState();
  const query = usePagedQuery(
    api.endpoints.listDesigns,
    { q: searchText || undefined, active },
    { keepPreviousItems: true },
  );

  const addDesign = () => navigation.navigate('AdminDesignForm');
  const importDesigns = () => navigation.navigate('AdminImport');
  const editDesign = design =>
    navigation.navigate('AdminDesignForm', { designId: design.id });
  const showAllDesigns = () => {
    changeText('');
    setActive(undefined);
  };

  const empty =
    searchText || active !== undefined ? (
      <EmptyState
        icon={SearchX}
        title="No designs match"
        message="Try another number, name or filter."
        actionLabel="Show all designs"
        onAction={showAllDesigns}
      />
    ) : (
      <EmptyState
        icon={Gem}
        title="No designs yet"
        message="Add them one by one, or bring in your whole catalogue at once."
        actionLabel="Add your first design"
        onAction={addDesign}
      >
        <Button
          variant="text"
          label="Import a spreadsheet"
          onPress={importDesigns}
        />
      </EmptyState>
    );

  return (
    <Screen
      title="Designs"
      right={
        <>
          <IconButton
            icon={FileUp}
            variant="bar"
            accessibilityLabel="Import designs"
            onPress={importDesigns}
          />
          <IconButton
            icon={Plus}
            variant="bar"
            accessibilityLabel="Add a design"
            onPress={addDesign}
          />
        </>
      }
      barContent={
        <SearchField
          placeholder="Design number or name"
          value={text}
          onChangeText={changeText}
        />
      }
    >
      <ChipRow role="radiogroup" aria-label="Status" style={styles.filters}>
        {ACTIVE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === active}
            onPress={() => setActive(value)}
          />
        ))}
      </ChipRow>
      <PagedList
        // A new search or filter starts at the top.
        key={`${searchText}:${active}`}
        query={query}
        itemsName="designs"
        skeleton={<SkeletonRows thumbnailSize={64} />}
        empty={empty}
        renderItem={({ item }) => (
          <DesignRow
            design={item}
            searchText={searchText}
            right={renderStatusTag(item)}
            onPress={editDesign}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.sm },
});

export default AdminDesignsScreen;
