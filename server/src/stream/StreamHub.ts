import { and, or, sql } from 'drizzle-orm';
import { createQueryScope, type ServerContext } from '../context';
import { unwrapQueryError } from '../db/errors';
import { robots, robotShares } from '../db/schema/robots';
import { isAnyOf } from '../db/sql';
import { listMemberIds, type RobotRow, selectRobots } from '../robots/queries';
import { toRobot } from '../robots/serialize';
import type { Change } from './changes';
import type { StreamClient } from './StreamClient';

/** Routes database notifications to the WebSockets of this process. */
export class StreamHub {
  readonly clients = new Set<StreamClient>();
  private changedRobots = new Map<string, 'status' | 'recordsChanged'>();

  constructor(private readonly context: ServerContext) {}

  handleChange({ topic, ids }: Change): void {
    if (topic === 'status' || topic === 'recordsChanged') {
      for (const robotId of ids) {
        if (this.changedRobots.get(robotId) !== 'recordsChanged')
          this.changedRobots.set(robotId, topic);
      }
      return;
    }
    for (const client of this.clients) {
      if (!ids.includes(client.caller.id) && !ids.includes(client.caller.authSessionId)) continue;
      if (topic === 'alertsQueued') client.sendQueuedAlerts();
      else client.disconnect();
    }
  }

  /** Sends the robots that changed since the last call, read with one query. */
  async sendChangedRobots(): Promise<void> {
    const { changedRobots } = this;
    this.changedRobots = new Map();
    if (changedRobots.size === 0 || this.clients.size === 0) return;
    try {
      for (const row of await this.selectWatchedRobots([...changedRobots.keys()])) {
        const type = changedRobots.get(row.id) ?? 'status';
        if (!row.isMonitored) continue;
        const viewerIds = new Set(listMemberIds(row));
        for (const client of this.clients) {
          if (viewerIds.has(client.caller.id))
            client.sendMessage({ type, robot: toRobot(row, client.caller.id) });
        }
      }
    } catch (error) {
      this.context.log.error({ err: unwrapQueryError(error) }, 'live update failed');
      this.disconnectClients();
    }
  }

  /** After a missed change, clients must reconnect to reload their data. */
  disconnectClients(): void {
    for (const client of this.clients) client.disconnect();
  }

  private selectWatchedRobots(robotIds: string[]): Promise<RobotRow[]> {
    const userIds = [...this.clients].map(({ caller }) => caller.id);
    const isShared = sql`${robots.id} in (
      select ${robotShares.robotId} from ${robotShares} where ${isAnyOf(robotShares.userId, userIds)})`;
    return selectRobots(
      createQueryScope(this.context),
      and(isAnyOf(robots.id, robotIds), or(isAnyOf(robots.ownerId, userIds), isShared)),
    );
  }
}
