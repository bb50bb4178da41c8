import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Gem from 'lucide-react-native/icons/gem';
import Layers from 'lucide-react-native/icons/layers';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants';
import {
  describeActiveCount,
  describeRatesAge,
} from '../../features/hub/describeOverview';
import { Card, IconBadge, ListRow, Text } from '../common';

// The width that "Collections" needs beside its icon at the default font size.
const MIN_TILE_WIDTH = 150;

const listLinks = ({ countLimit, ...overview }) => [
  {
    routeName: 'AdminDesigns',
    icon: Gem,
    title: 'Designs',
    caption: describeActiveCount(overview.designCount, countLimit),
  },
  {
    routeName: 'AdminCollections',
    icon: Layers,
    title: 'Collections',
    caption: describeActiveCount(overview.collectionCount, countLimit),
  },
  {
    routeName: 'AdminBuyers',
    icon: Store,
    title: 'Buyers',
    caption: describeActiveCount(overview.buyerCount, countLimit),
  },
  {
    routeName: 'AdminRates',
    icon: Coins,
    title: 'Rates',
    caption: describeRatesAge(overview.ratesUpdatedAt),
  },
];

/** The links to the supplier's areas: two columns, or one with large text. */
const HubLinks = ({ overview }) => {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {listLinks(overview).map(({ routeName, icon, title, caption }) => (
        <Card
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
        >
          <IconBadge icon={icon} size={34} />
          <View style={styles.text}>
            <Text variant="bodyMedium">{title}</Text>
            <Text variant="caption">{caption}</Text>
          </View>
        </Card>
      ))}
      <Card padding="horizontal" style={styles.wideTile}>
        <ListRow
          icon={FileSpreadsheet}
          title="Import designs"
          subtitle="From an Excel or CSV file"
          onPress={() => navigation.navigate('AdminImport')}
        />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
  wideTile: { width: '100%' },
});

export default HubLinks;
