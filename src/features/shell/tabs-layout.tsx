import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTranslation } from '@/i18n';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.home', icon: 'home' },
  { routeName: 'invoices', labelKey: 'common.tabs.invoices', icon: 'document-text' },
  { routeName: 'expenses', labelKey: 'common.tabs.expenses', icon: 'wallet' },
  { routeName: 'reports', labelKey: 'common.tabs.reports', icon: 'bar-chart' },
  { routeName: 'more', labelKey: 'common.tabs.more', icon: 'grid' },
] as const;

/** Five labels share 320 points, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.1;

export function TabsLayout(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
