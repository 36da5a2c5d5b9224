import { createHash } from 'node:crypto';
import { eventEndpoints } from '@swathline/domain/endpoints/events';
import { OFFLINE_TIMEOUT_MS } from '@swathline/domain/monitoring/eventTypes';
import type { EndReason } from '@swathline/domain/schemas/history';
import type { GeoPoint } from '@swathline/domain/schemas/primitives';
import type { Fault } from '@swathline/domain/schemas/telemetry';
import { HOUR_MS, MINUTE_MS } from '@swathline/domain/time';
import type { ServerContext } from '@swathline/server/context';
import { detectOfflineRobots } from '@swathline/server/telemetry/rules/offline';
import type { ApiClient } from '@/lib/api/apiClient';
import type { ManualClock } from '../../test/fakes/ManualClock';
import type { Plot } from '../airfield/layout';
import { createExitRoute } from '../airfield/routes';
import { DEMO_DEVICES } from '../demo';
import type { FakeCloudModule } from '../robot/FakeCloudModule';
import type { FakeRobot } from '../robot/FakeRobot';
import { createWorkSession } from './workSessions';

export interface SeededRobot {
  robotId: string;
  plot: Plot;
  robot: FakeRobot;
  cloudModule: FakeCloudModule;
}

interface Incident {
  endReason: EndReason;
  alarm?: Fault | 'geofence';
  note?: string;
}

const INCIDENTS: Incident[] = [
  { endReason: 'rain' },
  { endReason: 'rain' },
  { endReason: 'manual' },
  { endReason: 'lowBattery', alarm: 'lowBattery' },
  { endReason: 'alarm', alarm: 'blade', note: 'Removed a cable tie from the blade disc.' },
  { endReason: 'alarm', alarm: 'tilt', note: 'Wheel in a rabbit hole. Filled in.' },
  {
    endReason: 'alarm',
    alarm: 'geofence',
    note: 'Slid off the wet verge. Tower informed, robot recovered.',
  },
  { endReason: 'completed', alarm: 'lostFix' },
  { endReason: 'completed', alarm: 'lostFix' },
];
const INCIDENT_PROBABILITY = 0.35;
const LOST_FIX_POINT_COUNT = 30;

/** A repeatable number from 0 to 1. */
function hashToFraction(...keyParts: unknown[]): number {
  return createHash('sha256').update(keyParts.join()).digest().readUInt32BE() / 2 ** 32;
}

/** Uploads one weekday's work session, with the reports and the acknowledgement of any incident. */
export async function seedWorkDay(
  { robotId, plot, robot, cloudModule }: SeededRobot,
  day: { index: number; startMs: number },
  clock: ManualClock,
  supervisorApi: ApiClient,
): Promise<void> {
  const sampleFraction = (purpose: string): number =>
    hashToFraction(robot.credentials.serial, day.index, purpose);
  const { endReason, alarm, note }: Incident = INCIDENTS[
    Math.floor((sampleFraction('incident') / INCIDENT_PROBABILITY) * INCIDENTS.length)
  ] ?? { endReason: 'completed' };
  const workSession = createWorkSession({
    plot,
    passIndex: day.index,
    startMs: day.startMs + 5 * HOUR_MS + Math.floor(sampleFraction('start') * 20) * MINUTE_MS,
    endReason,
    completedShare: endReason === 'completed' ? 1 : 0.3 + 0.5 * sampleFraction('share'),
  });
  const { trace } = workSession;

  async function sendReport(
    delayMs: number,
    [lat, lon]: GeoPoint,
    faults: Fault[] = [],
  ): Promise<void> {
    clock.advance(delayMs);
    robot.updateReading({ lat, lon, faults });
    await cloudModule.sendReport();
  }

  const incidentPoint =
    alarm === 'lostFix'
      ? trace.splice(trace.length / 2, LOST_FIX_POINT_COUNT)[0]
      : trace[trace.length - 2];
  clock.nowMs = incidentPoint[2];
  if (alarm === 'geofence') {
    const [outsidePosition] = createExitRoute(plot, 1);
    await sendReport(0, outsidePosition);
    await sendReport(10_000, outsidePosition);
    await sendReport(14 * MINUTE_MS, incidentPoint);
  } else if (alarm) {
    await sendReport(0, incidentPoint, [alarm]);
  }
  await sendReport(5 * MINUTE_MS, incidentPoint);

  if (note) {
    const { items } = await supervisorApi.request(eventEndpoints.listEvents, {
      querystring: { robotId },
    });
    await supervisorApi.request(eventEndpoints.acknowledgeEvent, {
      params: { id: items[0].id },
      body: { note },
    });
  }
  clock.nowMs = Math.max(clock.nowMs, Date.parse(workSession.end));
  await cloudModule.uploadWorkSession(workSession);
}

/** Replays the last minutes, in which every robot reports except the one that the demo keeps offline. */
export async function seedOfflineEvent(
  context: ServerContext,
  clock: ManualClock,
  seededRobots: SeededRobot[],
): Promise<void> {
  const offlineSerial = DEMO_DEVICES.find(({ activity }) => activity === 'offline')?.serial;
  clock.nowMs = Date.now() - 2 * OFFLINE_TIMEOUT_MS;
  for (let elapsedMs = 0; elapsedMs <= OFFLINE_TIMEOUT_MS; elapsedMs += MINUTE_MS) {
    for (const { robot, cloudModule } of seededRobots) {
      if (elapsedMs === 0 || robot.credentials.serial !== offlineSerial)
        await cloudModule.sendReport();
    }
    await detectOfflineRobots(context);
    clock.advance(MINUTE_MS);
  }
}
