import { siteEndpoints } from '@swathline/domain/endpoints/sites';
import type { Site } from '@swathline/domain/schemas/sites';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery, usePagedQuery } from '@/hooks/useApi';
import { usePreferences } from '@/hooks/useServices';
import { describeAuditChange } from '@/lib/format/auditText';
import { joinDetails } from '@/lib/format/labels';
import { formatClock, formatDate, getLocalDay } from '@/lib/format/time';
import { formatArea, formatCount } from '@/lib/format/units';
import { EmptyState } from '../ui/EmptyState';
import { BotIcon, FileTextIcon, RouteIcon } from '../ui/icons';
import { ListCard } from '../ui/ListRow';
import { QueryList } from '../ui/QueryList';
import { Thumbnail } from '../ui/Thumbnail';

const SHORT_HASH_LENGTH = 16;

export function SiteRobots({ id, timeZone }: Site): ReactNode {
  const { data, error, refetch } = useApiQuery(siteEndpoints.listRobots, { params: { id } });
  return (
    <QueryList
      query={{ data: data?.items, error, refetch }}
      getKey={(robot) => robot.id}
      renderItem={({ id: robotId, name, serial, outlines, removedAt }) => (
        <ListCard
          leading={<Thumbnail outlines={outlines} isMuted={removedAt !== null} />}
          title={name}
          description={removedAt ? `Removed on ${formatDate(removedAt, timeZone)}` : undefined}
          identifier={serial}
          onPress={() => router.push(`/robots/${robotId}/${removedAt ? 'history' : 'overview'}`)}
        />
      )}
      emptyState={
        <EmptyState
          icon={BotIcon}
          title="No robots here"
          message="Choose this site when you add a robot, or move one under Manage robot."
        />
      }
    />
  );
}

export function SiteMappingSessions({ id, timeZone }: Site): ReactNode {
  const { unitSystem } = usePreferences();
  const query = usePagedQuery(siteEndpoints.listMappingSessions, {
    params: { id },
    querystring: {},
  });
  return (
    <QueryList
      query={query}
      getKey={(mappingSession) => mappingSession.id}
      getDay={({ startedAt }) => getLocalDay(startedAt, timeZone)}
      renderItem={({ zoneName, userName, startedAt, siteCode, pointCount, areaM2 }) => (
        <ListCard
          icon={RouteIcon}
          tone="success"
          title={zoneName}
          description={joinDetails(formatClock(startedAt, timeZone), userName)}
          identifier={joinDetails(
            siteCode,
            formatCount(pointCount, 'point'),
            formatArea(areaM2, unitSystem),
          )}
        />
      )}
      emptyState={
        <EmptyState
          icon={RouteIcon}
          title="No mapping sessions"
          message="Each boundary saved under this site is listed here."
        />
      }
    />
  );
}

export function SiteAuditLog({ id, timeZone }: Site): ReactNode {
  const { unitSystem } = usePreferences();
  const query = usePagedQuery(siteEndpoints.listAuditEntries, { params: { id }, querystring: {} });
  return (
    <QueryList
      query={query}
      getKey={({ hash }) => hash}
      getDay={({ at }) => getLocalDay(at, timeZone)}
      renderItem={({ change, at, actorName, robotName, sequence, hash }) => (
        <ListCard
          title={describeAuditChange(change, unitSystem)}
          description={joinDetails(formatClock(at, timeZone), actorName, robotName)}
          identifier={`#${sequence} · ${hash.slice(0, SHORT_HASH_LENGTH)}`}
        />
      )}
      emptyState={
        <EmptyState
          icon={FileTextIcon}
          title="No entries"
          message="Every change at this site is listed here with its author."
        />
      }
    />
  );
}
