import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFleet } from '@/hooks/useRobotQuery';
import { useSites } from '@/hooks/useSites';
import { joinDetails } from '@/lib/format/labels';
import { formatCount } from '@/lib/format/units';
import { UnreachableBanner } from '../status/banners';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { MapPinIcon, PlusIcon } from '../ui/icons';
import { ListCard } from '../ui/ListRow';
import { QueryList } from '../ui/QueryList';
import { Screen } from '../ui/Screen';

export function SitesScreen(): ReactNode {
  const sites = useSites('all');
  const { data: fleet = [] } = useFleet();
  return (
    <Screen
      isTab
      title="Sites"
      subtitle={sites.data && formatCount(sites.data.length, 'site')}
      accessory={
        <Button
          label="Add site"
          variant="primary"
          icon={PlusIcon}
          onPress={() => router.push('/sites/new')}
        />
      }
    >
      <QueryList
        query={sites}
        getKey={({ id }) => id}
        header={<UnreachableBanner />}
        renderItem={({ id, code, name, timeZone, archivedAt }) => (
          <ListCard
            icon={MapPinIcon}
            tone={archivedAt ? 'neutral' : 'accent'}
            title={name}
            description={joinDetails(
              formatCount(fleet.filter(({ siteId }) => siteId === id).length, 'robot'),
              timeZone,
            )}
            identifier={code}
            trailing={archivedAt ? <Badge label="Archived" tone="neutral" /> : undefined}
            onPress={() => router.push(`/sites/${id}`)}
          />
        )}
        emptyState={
          <EmptyState
            icon={MapPinIcon}
            title="No sites yet"
            message="A site’s code ties your maps, alarms and audit log to one place. Only sites that you own are listed here."
          />
        }
      />
    </Screen>
  );
}
