import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { spacing } from '@/src/design-system/tokens';

import { IsPinnedContext } from '@/src/design-system/IsPinnedContext';
import { TAB_LIST_PROPS } from '../shared/tabListProps';
import { TabBarItem, type TabAppearance } from './TabBarItem';

const ACCESSORY_MARGIN = spacing.sm;

export interface TabDefinition extends TabAppearance {
  /** The name of the route inside the tab navigator. */
  name: string;
}

interface TabBarProps extends BottomTabBarProps {
  /** The visible tabs, in order. A route that is not listed has no tab. */
  tabs: readonly TabDefinition[];
  /** Shown above the bar on every tab. */
  accessory?: ReactNode;
}

export function TabBar({ state, emitter, navigateToTab, insets, tabs, accessory }: TabBarProps) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const focusedKey = state.routes[state.index]?.key;

  function selectTab(routeKey: string) {
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (routeKey !== focusedKey && !event.defaultPrevented) navigateToTab(routeKey);
  }

  return (
    <View
      style={styles.container}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View style={styles.topEdge} />
      <IsPinnedContext value>{accessory}</IsPinnedContext>
      <View {...TAB_LIST_PROPS} style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabs.map(({ name, ...appearance }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          return (
            route && (
              <TabBarItem
                key={name}
                isSelected={route.key === focusedKey}
                onPress={() => selectTab(route.key)}
                {...appearance}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margins of `topEdge` and `bar` each remove half a gap. That leaves ACCESSORY_MARGIN
  // above and below an `accessory`, and no space if it renders null.
  container: {
    gap: 2 * ACCESSORY_MARGIN,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
  topEdge: { marginBottom: -ACCESSORY_MARGIN },
  bar: {
    flexDirection: 'row',
    marginTop: -ACCESSORY_MARGIN,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
