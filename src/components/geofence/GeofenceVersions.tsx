import { securityEndpoints } from '@swathline/domain/endpoints/security';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '@/hooks/useApi';
import { usePreferences } from '@/hooks/useServices';
import { describeGeofenceReason, joinDetails } from '@/lib/format/labels';
import { formatDateTime } from '@/lib/format/time';
import { formatCount, formatDistance } from '@/lib/format/units';
import { SiteMap } from '../map/SiteMap';
import { useWorkAreaShapes } from '../map/useMapShapes';
import { useRouteRobot } from '../robot/RobotRoute';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { FenceIcon, MapIcon } from '../ui/icons';
import { ListCard } from '../ui/ListRow';
import { QueryList } from '../ui/QueryList';

const MAP_HEIGHT = 260;

export function GeofenceVersions(): ReactNode {
  const { id, geofenceVersion, timeZone } = useRouteRobot();
  const { unitSystem } = usePreferences();
  const [shownVersion, setShownVersion] = useState(geofenceVersion);
  const shapes = useWorkAreaShapes(id, shownVersion);
  const versions = usePagedQuery(securityEndpoints.listGeofenceVersions, {
    params: { id },
    querystring: {},
  });
  return (
    <>
      {geofenceVersion > 0 && <SiteMap shapes={shapes} previewHeight={MAP_HEIGHT} />}
      <QueryList
        query={versions}
        getKey={({ version }) => String(version)}
        renderItem={(item) => (
          <ListCard
            icon={item.version === shownVersion ? MapIcon : FenceIcon}
            tone={item.version === shownVersion ? 'accent' : 'neutral'}
            title={`Version ${item.version}`}
            description={`${describeGeofenceReason(item)} by ${item.authorName}\n${formatDateTime(item.createdAt, timeZone)}`}
            identifier={joinDetails(
              formatCount(item.polygonCount, 'area'),
              `${formatDistance(item.bufferM, unitSystem)} buffer`,
            )}
            trailing={item.version === geofenceVersion && <Badge label="In force" tone="success" />}
            onPress={() => setShownVersion(item.version)}
          />
        )}
        emptyState={
          <EmptyState
            icon={FenceIcon}
            title="No geofence yet"
            message="Each change appears here with its author."
          />
        }
      />
    </>
  );
}
