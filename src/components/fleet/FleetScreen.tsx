import type { Robot } from '@swathline/domain/schemas/robots';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useFleet } from '@/hooks/useRobotQuery';
import { joinDetails } from '@/lib/format/labels';
import { formatCount } from '@/lib/format/units';
import { RecordingBanners } from '../mapping/RecordingBanners';
import { NotificationBanner, UnreachableBanner } from '../status/banners';
import { BluetoothBreachBanner } from '../status/BluetoothBreachBanner';
import { Button } from '../ui/Button';
import { Chip, ChipBar } from '../ui/Chips';
import { EmptyState } from '../ui/EmptyState';
import { BotIcon, PlusIcon } from '../ui/icons';
import { QueryList } from '../ui/QueryList';
import { Screen } from '../ui/Screen';
import { RobotCard } from './RobotCard';

/** The server sorts by name, and this keeps that order within each group. */
function sortAlarmsFirst(robots: Robot[]): Robot[] {
  return [
    ...robots.filter(({ hasCriticalAlarm }) => hasCriticalAlarm),
    ...robots.filter(({ alarmCount, hasCriticalAlarm }) => alarmCount > 0 && !hasCriticalAlarm),
    ...robots.filter(({ alarmCount }) => alarmCount === 0),
  ];
}

export function FleetScreen(): ReactNode {
  const fleet = useFleet();
  const [chosenSiteCode, setChosenSiteCode] = useState<string>();
  const siteCodes = [...new Set(fleet.data?.flatMap((robot) => robot.siteCode ?? []))].sort();
  const siteCode =
    siteCodes.length > 1 ? siteCodes.find((code) => code === chosenSiteCode) : undefined;

  return (
    <Screen
      isTab
      title="Fleet"
      subtitle={
        fleet.data &&
        joinDetails(formatCount(fleet.data.length, 'robot'), formatCount(siteCodes.length, 'site'))
      }
      accessory={
        <Button
          label="Add robot"
          variant="primary"
          icon={PlusIcon}
          onPress={() => router.push('/pairing')}
        />
      }
    >
      {siteCodes.length > 1 && (
        <ChipBar>
          {[undefined, ...siteCodes].map((code) => (
            <Chip
              key={code ?? 'all'}
              label={code ?? 'All sites'}
              isSelected={code === siteCode}
              onPress={() => setChosenSiteCode(code)}
            />
          ))}
        </ChipBar>
      )}
      <QueryList
        query={fleet}
        visibleItems={
          fleet.data &&
          sortAlarmsFirst(fleet.data.filter((robot) => !siteCode || robot.siteCode === siteCode))
        }
        getKey={({ id }) => id}
        renderItem={(robot) => <RobotCard robot={robot} />}
        header={
          <>
            <BluetoothBreachBanner />
            <UnreachableBanner />
            <NotificationBanner />
            <RecordingBanners />
          </>
        }
        emptyState={
          <EmptyState
            icon={BotIcon}
            title="No robots yet — add your first robot"
            message="You need the serial number and the PIN on its label. Robots shared with you appear here too."
          />
        }
      />
    </Screen>
  );
}
