import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFleet } from '@/hooks/useRobotQuery';
import { SPACING } from '@/theme/tokens';
import { FONTS, TEXT_STYLES } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import { Icon } from '../ui/Icon';
import { BellIcon, LayoutGridIcon, MapPinIcon, SettingsIcon } from '../ui/icons';

const TAB_BAR_HEIGHT = 64;

const TABS = [
  { name: 'index', title: 'Fleet', icon: LayoutGridIcon },
  { name: 'events', title: 'Events', icon: BellIcon },
  { name: 'sites', title: 'Sites', icon: MapPinIcon },
  { name: 'settings', title: 'Settings', icon: SettingsIcon },
];

export function TabNavigator(): ReactNode {
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { data: fleet = [] } = useFleet();
  const alarmCount = fleet.reduce((total, robot) => total + robot.alarmCount, 0);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.text.accent,
        tabBarInactiveTintColor: theme.text.neutral,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_STYLES.badge,
        tabBarBadgeStyle: {
          backgroundColor: theme.text.danger,
          color: theme.surface,
          fontFamily: FONTS.semibold,
          fontSize: TEXT_STYLES.badge.fontSize,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: SPACING.xs,
          backgroundColor: theme.surface,
          borderColor: theme.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: name === 'events' && alarmCount > 0 ? alarmCount : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size="large" tone={focused ? 'accent' : 'neutral'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
