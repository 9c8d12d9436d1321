import { Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import { useTheme } from '../hooks/useTheme';
import { TabBarItem } from './TabBarItem';

const ICONS_BY_ROUTE_NAME = { Home: 'home', Contact: 'chatbubbles', Settings: 'settings' };

// Only `tabbar` maps to a VoiceOver trait, and Android does not accept that role.
const ROLE_PROPS = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** Replaces the default tab bar, whose fixed height clips large labels. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();

  return (
    <View
      {...ROLE_PROPS}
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
