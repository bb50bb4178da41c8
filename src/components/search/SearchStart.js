import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import {
  Card,
  Chip,
  ChipRow,
  Divider,
  ListRow,
  SectionHeader,
} from '../common';

/** What Search shows before anything is typed: recent searches and the other ways to search. */
const SearchStart = ({ recentSearches, onSelect, onClear }) => {
  const { navigate } = useNavigation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {recentSearches.length > 0 && (
        <View style={styles.recent}>
          <SectionHeader
            variant="overline"
            title="Recent searches"
            actionLabel="Clear"
            actionAccessibilityLabel="Clear recent searches"
            onAction={onClear}
          />
          <ChipRow isWrapped>
            {recentSearches.map(searchText => (
              <Chip
                key={searchText}
                icon={Clock}
                label={searchText}
                onPress={() => onSelect(searchText)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <SectionHeader variant="overline" title="Other ways to search" />
      <Card padding="horizontal">
        <ListRow
          icon={Camera}
          title="Search by photo"
          subtitle="The closest designs to a picture"
          onPress={() => navigate('PhotoSearch')}
        />
        <Divider />
        <ListRow
          icon={ScanLine}
          title="Scan a design code"
          subtitle="The QR code or barcode on a tag"
          onPress={() => navigate('Scanner')}
        />
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.gutter },
  recent: { marginTop: -spacing.md, marginBottom: spacing.md },
});

export default SearchStart;
