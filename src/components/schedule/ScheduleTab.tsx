import type { Configuration, WorkProfile } from '@swathline/domain/schemas/configuration';
import type { ReactNode } from 'react';
import { useClockValue } from '@/hooks/useClockValue';
import { useConfiguration } from '@/hooks/useConfiguration';
import { useRobotMap } from '@/hooks/useRobotQuery';
import { usePreferences } from '@/hooks/useServices';
import { formatMillimetres } from '@/lib/format/units';
import { getWeekday, splitSlotsByDay } from '@/lib/schedule';
import { useTheme } from '@/theme/useTheme';
import { useRouteRobot } from '../robot/RobotRoute';
import { Banner } from '../ui/Banner';
import { Card, Divider } from '../ui/Card';
import { Dot } from '../ui/Dot';
import { EmptyState } from '../ui/EmptyState';
import { CalendarIcon, LockIcon } from '../ui/icons';
import { Row } from '../ui/Layout';
import { QueryBoundary } from '../ui/QueryBoundary';
import { ScreenBody } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/Values';
import { WeekGrid } from './WeekGrid';

const PATTERN_LABELS: Record<WorkProfile['pattern'], string> = {
  parallel: 'Parallel',
  spiral: 'Spiral',
  random: 'Random',
};

function ProfileCard({ profile, color }: { profile: WorkProfile; color: string }): ReactNode {
  const { unitSystem } = usePreferences();
  const { data: map } = useRobotMap(useRouteRobot().id);
  const zoneNames = profile.zoneIds.map(
    (zoneId) => map?.zones.find(({ id }) => id === zoneId)?.name ?? 'Unknown zone',
  );
  return (
    <Card gap="sm">
      <Row>
        <Dot color={color} />
        <Text variant="subheading">{profile.name}</Text>
      </Row>
      <ValueRow label="Zones" value={zoneNames.join(', ') || 'None'} />
      <ValueRow label="Cutting height" value={formatMillimetres(profile.cutHeightMm, unitSystem)} />
      <ValueRow label="Pattern" value={PATTERN_LABELS[profile.pattern]} />
    </Card>
  );
}

function ConfigurationView({ profiles, schedule }: Configuration): ReactNode {
  const { timeZone } = useRouteRobot();
  const { series, text } = useTheme();
  const today = useClockValue((nowMs) => getWeekday(nowMs, timeZone));
  if (profiles.length + schedule.length === 0) {
    return (
      <EmptyState
        icon={CalendarIcon}
        title="No profiles yet"
        message="They appear when the robot reports them, or when you connect via Bluetooth."
      />
    );
  }

  function getProfileColor(profileId: string): string {
    const index = profiles.findIndex(({ id }) => id === profileId);
    return index === -1 ? text.neutral : series[index % series.length];
  }

  return (
    <>
      {profiles.map((profile) => (
        <ProfileCard key={profile.id} profile={profile} color={getProfileColor(profile.id)} />
      ))}
      <Card label="Weekly schedule">
        <WeekGrid
          blocks={splitSlotsByDay(schedule)}
          today={today}
          getProfileColor={getProfileColor}
        />
        <Divider />
        <Row wrap gap="md">
          {profiles.map(({ id, name }) => (
            <Row key={id} gap="xs" style={{ flexShrink: 1 }}>
              <Dot color={getProfileColor(id)} />
              <Text variant="caption">{name}</Text>
            </Row>
          ))}
        </Row>
      </Card>
    </>
  );
}

export function ScheduleTab(): ReactNode {
  const query = useConfiguration(useRouteRobot().id);
  return (
    <ScreenBody>
      <Banner
        tone="neutral"
        icon={LockIcon}
        title="Configuration is read-only"
        message="Change it with the robot’s own controls."
      />
      <QueryBoundary query={query}>
        {(configuration) => <ConfigurationView {...configuration} />}
      </QueryBoundary>
    </ScreenBody>
  );
}
