import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import { useTheme } from '../hooks/useTheme';
import { TabBarItem } from './TabBarItem';

const ICONS_BY_ROUTE_NAME = { Home: 'home', Contact: 'chatbubbles', Settings: 'settings' };

/** Replaces the default tab bar, whose fixed height clips large labels. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.divider, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          icon={ICONS_BY_ROUTE_NAME[route.name]}
          title={descriptors[route.key].options.title}
          unreadCount={descriptors[route.key].options.tabBarBadge}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.xs, borderTopWidth: 1 },
});
