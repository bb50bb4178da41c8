import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, radii, sizes, spacing } from '../../constants';
import { selectIsShowroomMode } from '../../features/preferences/preferencesSlice';
import { AppBar, Icon, IconButton, Text, Touchable, Wordmark } from '../common';
import NotificationBell from '../notifications/NotificationBell';
import RatesStrip from './RatesStrip';
import ShowroomStrip from './ShowroomStrip';

/** Home's bar: the ways to find a design, above the metal `rates`. */
const HomeHeader = ({ rates }) => {
  const { navigate } = useNavigation();
  const isShowroomMode = useSelector(selectIsShowroomMode);

  return (
    <>
      <AppBar
        title={<Wordmark />}
        right={
          <>
            <IconButton
              variant="bar"
              icon={ClipboardList}
              accessibilityLabel="Quick order"
              onPress={() => navigate('QuickOrder')}
            />
            <NotificationBell />
          </>
        }
      >
        <View style={styles.searchRow}>
          <Touchable
            accessibilityLabel="Search by design number or name"
            onPress={() => navigate('Search')}
            style={styles.searchBar}
          >
            <Icon icon={Search} size={18} color={colors.textSecondary} />
            <Text
              variant="small"
              color={colors.textSecondary}
              numberOfLines={1}
              style={styles.placeholder}
            >
              Design number or name
            </Text>
          </Touchable>
          <IconButton
            variant="raised"
            icon={Camera}
            accessibilityLabel="Search by photo"
            onPress={() => navigate('PhotoSearch')}
          />
          <IconButton
            variant="raised"
            icon={ScanLine}
            accessibilityLabel="Scan a design code"
            onPress={() => navigate('Scanner')}
          />
        </View>
      </AppBar>
      {isShowroomMode ? (
        <ShowroomStrip />
      ) : (
        rates.length > 0 && <RatesStrip rates={rates} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  searchBar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  placeholder: { flex: 1 },
});

export default HomeHeader;
