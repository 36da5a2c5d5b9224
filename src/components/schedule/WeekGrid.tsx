import { MINUTE_MS } from '@swathline/domain/time';
import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import { formatDuration } from '@/lib/format/time';
import { formatMinuteOfDay, MINUTES_PER_DAY, type ScheduleBlock } from '@/lib/schedule';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const AXIS_HOURS = ['00', '06', '12', '18', '24'];
const DAY_LABEL_WIDTH = 48;

interface WeekGridProps {
  blocks: ScheduleBlock[];
  today: number;
  getProfileColor: (profileId: string) => string;
}

function toPercentOfDay(minutes: number): DimensionValue {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

function DayRow({
  weekday,
  blocks,
  today,
  getProfileColor,
}: WeekGridProps & { weekday: number }): ReactNode {
  const styles = useStyles();
  const name = WEEKDAY_NAMES[weekday - 1];
  const isToday = weekday === today;
  const dayBlocks = blocks.filter((block) => block.weekday === weekday);
  const totalMinutes = dayBlocks.reduce(
    (total, { startMinute, endMinute }) => total + endMinute - startMinute,
    0,
  );
  const times =
    dayBlocks
      .map(
        ({ startMinute, endMinute }) =>
          `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`,
      )
      .join(', ') || 'No mowing';

  return (
    <Row accessible aria-label={`${name}${isToday ? ', today' : ''}: ${times}`} style={styles.day}>
      <Column style={styles.dayLabel}>
        <Text variant="bodyStrong" tone={isToday ? 'accent' : 'primary'}>
          {name.slice(0, 3)}
        </Text>
        {isToday && (
          <Text variant="badge" tone="accent">
            Today
          </Text>
        )}
      </Column>
      <Column fill gap="xs">
        <View style={[styles.track, isToday && styles.todayTrack]}>
          {AXIS_HOURS.map((hour) => (
            <View key={hour} style={styles.gridLine} />
          ))}
          {dayBlocks.map(({ startMinute, endMinute, profileId }, index) => (
            <View
              key={index}
              style={[
                styles.block,
                {
                  left: toPercentOfDay(startMinute),
                  width: toPercentOfDay(endMinute - startMinute),
                  backgroundColor: getProfileColor(profileId),
                },
              ]}
            />
          ))}
        </View>
        <Row style={styles.summary}>
          <Text variant="caption" tone="neutral">
            {times}
          </Text>
          {totalMinutes > 0 && (
            <Text variant="caption" tone="neutral" style={styles.total}>
              {formatDuration(totalMinutes * MINUTE_MS)}
            </Text>
          )}
        </Row>
      </Column>
    </Row>
  );
}

export function WeekGrid(props: WeekGridProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Row aria-hidden style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <Text key={hour} variant="mono" tone="neutral">
            {hour}
          </Text>
        ))}
      </Row>
      {WEEKDAY_NAMES.map((name, index) => (
        <DayRow key={name} weekday={index + 1} {...props} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((theme) => ({
  axis: { justifyContent: 'space-between', marginLeft: DAY_LABEL_WIDTH, marginRight: -SPACING.sm },
  day: { alignItems: 'flex-start' },
  dayLabel: { width: DAY_LABEL_WIDTH },
  track: {
    height: SPACING.lg + SPACING.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
    backgroundColor: theme.raisedSurface,
  },
  todayTrack: { backgroundColor: theme.tint.accent },
  gridLine: { width: 1, backgroundColor: theme.border },
  block: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.small / 2 },
  summary: { justifyContent: 'space-between', alignItems: 'flex-start' },
  total: { flexShrink: 0 },
}));
