import { router, useSegments } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useRouteRobot } from './RobotRoute';

const TABS = [
  { segment: 'overview', label: 'Overview', isHistory: false },
  { segment: 'map', label: 'Map', isHistory: true },
  { segment: 'schedule', label: 'Profiles & Schedule', isHistory: false },
  { segment: 'history', label: 'History', isHistory: true },
  { segment: 'statistics', label: 'Statistics', isHistory: true },
  { segment: 'security', label: 'Security', isHistory: false },
] as const;

/** A removed robot has only the tabs that show its history. */
export function RobotTabs(): ReactNode {
  const styles = useStyles();
  const { id, removedAt } = useRouteRobot();
  const scrollRef = useRef<ScrollView>(null);
  const tabs = TABS.filter(({ isHistory }) => isHistory || !removedAt);

  // The segments are those of the top screen, so the tab is remembered while another covers it.
  const topSegment = useSegments().at(-1);
  const topIndex = tabs.findIndex(({ segment }) => segment === topSegment);
  const [selectedIndex, setSelectedIndex] = useState(topIndex);
  if (topIndex !== -1 && topIndex !== selectedIndex) setSelectedIndex(topIndex);

  const [barWidth, setBarWidth] = useState(0);
  const [tabCentres, setTabCentres] = useState<Record<number, number>>({});
  const scrollOffset = Math.max(0, (tabCentres[selectedIndex] ?? 0) - barWidth / 2);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {tabs.map(({ segment, label }, index) => (
        <Touchable
          key={segment}
          role="tab"
          aria-selected={index === selectedIndex}
          onPress={() => router.replace(`/robots/${id}/${segment}`)}
          onLayout={({ nativeEvent: { layout } }) =>
            setTabCentres((centres) => ({ ...centres, [index]: layout.x + layout.width / 2 }))
          }
          style={styles.target}
        >
          <View style={[styles.tab, index === selectedIndex && styles.selected]}>
            <Text variant="bodyStrong" tone={index === selectedIndex ? 'accent' : 'neutral'}>
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: theme.border },
  content: { paddingHorizontal: SPACING.xs },
  target: { paddingHorizontal: SPACING.md },
  tab: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: theme.text.accent },
}));
