import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components/common';
import { colors, spacing } from '../constants';

/** Each tab's options are `{title, icon, tabBarBadge?}`. */
const TabBar = ({ state, descriptors, navigation, insets }) => (
  <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    {state.routes.map((route, index) => {
      const { title, icon, tabBarBadge = 0 } = descriptors[route.key].options;
      const isSelected = index === state.index;
      const color = isSelected ? colors.action : colors.textSecondary;
      const selectTab = () => {
        // A stack in the tab listens for this event to return to its first screen.
        navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (!isSelected) {
          navigation.navigate(route.name, route.params);
        }
      };
      return (
        <Touchable
          key={route.key}
          role="tab"
          aria-selected={isSelected}
          accessibilityLabel={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
          onPress={selectTab}
          style={styles.tab}
        >
          <View>
            <Icon icon={icon} size={23} color={color} />
            <CountBadge count={tabBarBadge} style={styles.badge} />
          </View>
          <Text
            variant={isSelected ? 'badge' : 'footnote'}
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: { position: 'absolute', top: -5, left: 16 },
});

export default TabBar;
