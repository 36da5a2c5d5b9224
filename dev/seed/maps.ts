import { randomUUID } from 'node:crypto';
import { mappingEndpoints } from '@swathline/domain/endpoints/mapping';
import type { TimedPoint } from '@swathline/domain/schemas/primitives';
import type { Site } from '@swathline/domain/schemas/sites';
import type { ApiClient } from '@/lib/api/apiClient';
import type { ManualClock } from '../../test/fakes/ManualClock';
import { getPlot, type Plot, toPosition } from '../airfield/layout';
import { createBoundaryRoute } from '../airfield/routes';

const POINT_INTERVAL_MS = 3000;

interface MapPlan {
  robotId: string;
  site: Site;
  bayIndex: number;
  zoneNames: string[];
}

async function seedZone(
  api: ApiClient,
  clock: ManualClock,
  { robotId, site }: MapPlan,
  plot: Plot,
  zoneName: string,
): Promise<string> {
  const id = randomUUID();
  const polygon = createBoundaryRoute(plot, 'clean');
  const points = polygon.map((position, index): TimedPoint => [
    ...position,
    clock.nowMs + index * POINT_INTERVAL_MS,
  ]);
  const startedAt = clock.getNow().toISOString();
  clock.advance(points.length * POINT_INTERVAL_MS);
  await api.request(mappingEndpoints.saveMappingSession, {
    body: {
      id,
      robotId,
      siteId: site.id,
      siteCode: site.code,
      zoneName,
      startedAt,
      endedAt: clock.getNow().toISOString(),
      points,
      polygon,
      extendGeofence: true,
    },
  });
  return id;
}

/** Maps the robot's zones, and joins two of them with a corridor. */
export async function seedMap(api: ApiClient, clock: ManualClock, plan: MapPlan): Promise<void> {
  const [largePlot, smallPlot] = [getPlot(plan.bayIndex, 0), getPlot(plan.bayIndex, 1)];
  const fromZoneId = await seedZone(api, clock, plan, largePlot, plan.zoneNames[0]);
  if (plan.zoneNames.length === 1) return;

  const toZoneId = await seedZone(api, clock, plan, smallPlot, plan.zoneNames[1]);
  const corridorV = smallPlot.v + 12;
  const path = [
    toPosition([largePlot.u + largePlot.length - 4, corridorV]),
    toPosition([smallPlot.u + 4, corridorV]),
  ];
  await api.request(mappingEndpoints.addCorridor, {
    params: { id: plan.robotId },
    body: { id: randomUUID(), fromZoneId, toZoneId, path, widthM: 1.5, extendGeofence: true },
  });
}
