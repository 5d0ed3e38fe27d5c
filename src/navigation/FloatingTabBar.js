import { StyleSheet, View } from 'react-native';
import { useTabBarOffset } from '../components/layout/TabLayout';
import { radii, shadows, sizes, spacing, useColors } from '../theme';
import { TabBarItem } from './TabBarItem';

/** Reads the screen options `title`, `icon` and `tabBarBadge`. */
export function FloatingTabBar({ state, descriptors, navigation }) {
  const colors = useColors();
  const bottom = useTabBarOffset();

  function selectTab(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, undefined, { merge: true });
  }

  return (
    <View style={[styles.container, { paddingBottom: bottom }]}>
      {/* Keeps scrolled content out of the home indicator's area below the bar. */}
      <View style={[styles.backdrop, { backgroundColor: colors.background }]} />
      <View
        role="tablist"
        style={[
          styles.bar,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {state.routes.map((route, index) => {
          const { title, icon, tabBarBadge } = descriptors[route.key].options;
          return (
            <TabBarItem
              key={route.key}
              label={title}
              icon={icon}
              badgeCount={tabBarBadge}
              selected={index === state.index}
              onPress={() => selectTab(route)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  backdrop: {
    position: 'absolute',
    top: sizes.tabBar - radii.tabBar,
    left: 0,
    right: 0,
    bottom: 0,
  },
  bar: {
    width: '95%',
    maxWidth: sizes.formWidth,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.tabBar,
    boxShadow: shadows.floating,
  },
});
