import type { Robot } from '@swathline/domain/schemas/robots';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFreshnessText, useLiveStatus } from '@/hooks/useLiveStatus';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Text } from '../ui/Text';

/** A map caption with the age of the robot's position. */
export function PositionAge({ robot }: { robot: Robot }): ReactNode {
  const styles = useStyles();
  const { status, isPositionStale } = useLiveStatus(robot);
  const freshnessText = useFreshnessText(status?.positionAt, robot.timeZone);
  if (!freshnessText) return null;
  return (
    <View style={styles.caption}>
      <Text variant="badge" tone={isPositionStale ? 'neutral' : 'primary'} isTabular>
        {`${isPositionStale ? 'last position' : 'updated'} ${freshnessText}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  caption: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.surface,
    boxShadow: theme.shadow,
  },
}));
