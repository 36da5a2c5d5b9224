import type { Robot } from '@swathline/domain/schemas/robots';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useFreshnessText, useLiveStatus } from '@/hooks/useLiveStatus';
import { joinDetails } from '@/lib/format/labels';
import { formatCount } from '@/lib/format/units';
import { needsSubscription } from '@/lib/robotConnection';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import { getAlarmTone, getBatteryIcon, ROBOT_STATES } from '../status/appearance';
import { ConnectionBadge } from '../status/ConnectionBadge';
import { Badge } from '../ui/Badge';
import { Card, Divider } from '../ui/Card';
import { Dot } from '../ui/Dot';
import { Icon } from '../ui/Icon';
import { TriangleAlertIcon } from '../ui/icons';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Thumbnail } from '../ui/Thumbnail';
import { Touchable } from '../ui/Touchable';

function StatusLine({ robot }: { robot: Robot }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { status, isStatusStale } = useLiveStatus(robot);
  const freshnessText = useFreshnessText(status?.updatedAt, robot.timeZone);
  const stateTone = status && !isStatusStale ? ROBOT_STATES[status.state].tone : 'neutral';
  const batteryTone = isStatusStale ? 'neutral' : 'primary';
  return (
    <Row wrap>
      {status && (
        <>
          <Row gap="xs">
            <Dot color={theme.text[stateTone]} />
            <Text variant="captionStrong" tone={stateTone}>
              {ROBOT_STATES[status.state].value}
            </Text>
          </Row>
          <Row gap="xs">
            <Icon icon={getBatteryIcon(status)} tone={batteryTone} />
            <Text
              variant="captionStrong"
              tone={batteryTone}
              isTabular
            >{`${status.batteryPct}%`}</Text>
          </Row>
        </>
      )}
      {needsSubscription(robot) ? (
        <Badge tone="warning" label="Subscription needed" />
      ) : (
        !status && (
          <Text variant="caption" tone="neutral">
            No report yet
          </Text>
        )
      )}
      {robot.alarmCount > 0 && (
        <Badge
          tone={getAlarmTone(robot)}
          icon={TriangleAlertIcon}
          label={formatCount(robot.alarmCount, 'alarm')}
        />
      )}
      <Text variant="caption" tone="neutral" isTabular style={styles.freshness}>
        {isStatusStale ? `Last seen ${freshnessText}` : freshnessText}
      </Text>
    </Row>
  );
}

export const RobotCard = memo(function RobotCard({ robot }: { robot: Robot }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { isStatusStale } = useLiveStatus(robot);
  return (
    <Touchable onPress={() => router.push(`/robots/${robot.id}/overview`)}>
      <Card
        style={[
          isStatusStale && styles.stale,
          robot.alarmCount > 0 && { borderColor: theme.text[getAlarmTone(robot)] },
        ]}
      >
        <Row gap="md">
          <Thumbnail outlines={robot.outlines} isMuted={isStatusStale} />
          <Column fill>
            <Row>
              <Column fill>
                <Text
                  variant="subheading"
                  tone={isStatusStale ? 'neutral' : 'primary'}
                  numberOfLines={2}
                >
                  {robot.name}
                </Text>
              </Column>
              <ConnectionBadge robot={robot} />
            </Row>
            <Text variant="mono" tone="neutral">
              {joinDetails(robot.siteCode, robot.serial)}
            </Text>
          </Column>
        </Row>
        <Divider />
        <StatusLine robot={robot} />
      </Card>
    </Touchable>
  );
});

const useStyles = createThemedStyles((theme) => ({
  stale: { backgroundColor: theme.isDark ? theme.background : theme.raisedSurface },
  freshness: { marginLeft: 'auto' },
}));
