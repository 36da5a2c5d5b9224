import type { Robot } from '@swathline/domain/schemas/robots';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConfiguration } from '@/hooks/useConfiguration';
import { useLiveStatus } from '@/hooks/useLiveStatus';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import { getBatteryIcon, LOW_BATTERY_PCT, ROBOT_STATES } from '../status/appearance';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Figure } from '../ui/Values';

export function StatusFigures({ robot }: { robot: Robot }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { status, isStatusStale } = useLiveStatus(robot);
  const { data: configuration } = useConfiguration(robot.id);
  if (!status) return null;

  const state = ROBOT_STATES[status.state];
  const profile = configuration?.profiles.find(({ id }) => id === status.activeProfileId);
  const staleTone = isStatusStale ? 'neutral' : undefined;
  const batteryTone = staleTone ?? (status.batteryPct <= LOW_BATTERY_PCT ? 'danger' : 'success');
  return (
    <Row wrap gap="md" style={styles.row}>
      <Card gap="xs" style={styles.card}>
        <Figure label="State" value={state.value} tone={staleTone ?? state.tone} />
        <Text variant="caption" tone="neutral" numberOfLines={2}>
          {profile?.name ?? 'No active profile'}
        </Text>
      </Card>
      <Card gap="xs" style={styles.card}>
        <Figure label="Battery" value={String(status.batteryPct)} unit="%" tone={staleTone} />
        <Row accessible aria-label={status.charging ? 'Charging' : 'Not charging'}>
          <View style={styles.track}>
            <View
              style={[
                styles.level,
                { width: `${status.batteryPct}%`, backgroundColor: theme.text[batteryTone] },
              ]}
            />
          </View>
          <Icon
            icon={getBatteryIcon(status)}
            tone={staleTone ?? (status.charging ? 'accent' : 'neutral')}
          />
        </Row>
      </Card>
    </Row>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { alignItems: 'stretch' },
  card: { flexGrow: 1, maxWidth: '100%' },
  track: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: theme.border },
  level: { height: SPACING.sm, borderRadius: RADIUS.pill },
}));
