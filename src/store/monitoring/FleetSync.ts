import { robotEndpoints } from '@swathline/domain/endpoints/robots';
import { siteEndpoints } from '@swathline/domain/endpoints/sites';
import { createStore } from 'zustand/vanilla';
import {
  type ApiQuery,
  createGeofenceQuery,
  createMapQuery,
  createQuery,
  getCachedData,
  getCachedFleet,
  invalidateRobotRecords,
  onFleetChange,
  updateCachedRobot,
} from '@/lib/api/queries';
import { createCoalescedTask } from '@/lib/coalescedTask';
import type { LiveStream } from '@/lib/stream/LiveStream';
import type { BleKeyring } from '../bluetooth/BleKeyring';
import type { UserContext } from '../userContext';

/** The stream sends nothing for a robot without a subscription, so the fleet is also polled. */
const POLL_INTERVAL_MS = 30_000;

/** Keeps the cache current from the stream, and prefetches what Bluetooth work needs offline. */
export class FleetSync {
  readonly store = createStore(() => ({ isServerReachable: true }));

  private isRunning = false;

  constructor(
    private readonly context: UserContext,
    private readonly stream: LiveStream,
    private readonly keyring: BleKeyring,
  ) {}

  start(): () => void {
    const { adapters, api, queryClient } = this.context;
    this.isRunning = true;

    function refreshLists(): void {
      // Stream updates keep the fleet fresh, but only a fetch stores it on the phone.
      void queryClient.prefetchQuery({
        ...createQuery(api, robotEndpoints.listRobots, {}),
        staleTime: 0,
      });
      void queryClient.prefetchQuery(createQuery(api, siteEndpoints.listSites, {}));
    }

    const unsubscribeFunctions = [
      onFleetChange(
        queryClient,
        createCoalescedTask(() => this.prefetchRobots()),
      ),
      adapters.onReconnect(() => this.stream.connect()),
      this.stream.subscribe((event) => {
        this.store.setState({ isServerReachable: event.type !== 'connectFailed' });
        if ('robot' in event) updateCachedRobot(queryClient, event.robot);
        if (event.type === 'recordsChanged')
          void invalidateRobotRecords(queryClient, event.robot.id);
        if (event.type === 'ready') {
          void queryClient.invalidateQueries();
          refreshLists();
        }
        // A WebSocket cannot tell a revoked token from an outage. A request can.
        if (event.type === 'connectFailed')
          api.request(siteEndpoints.listSites, {}).catch(() => {});
      }),
    ];
    const pollTimer = setInterval(refreshLists, POLL_INTERVAL_MS);
    this.stream.connect();

    return () => {
      this.isRunning = false;
      clearInterval(pollTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      this.stream.disconnect();
    };
  }

  private async prefetchRobots(): Promise<void> {
    const { api, queryClient } = this.context;
    const fleet = getCachedFleet(queryClient);
    if (this.isRunning) await this.keyring.retainKeys(fleet.map(({ id }) => id));
    for (const { id, role, geofenceVersion, mapVersion } of fleet) {
      if (!this.isRunning) return;
      await Promise.allSettled([
        this.prefetchVersion(createGeofenceQuery(api, id), geofenceVersion),
        role === 'owner' && this.prefetchVersion(createMapQuery(api, id), mapVersion),
        role === 'owner' && this.keyring.prefetchKey(id),
      ]);
    }
  }

  private async prefetchVersion(
    query: ApiQuery<{ version: number }>,
    version: number,
  ): Promise<void> {
    const { queryClient } = this.context;
    if (this.isRunning && getCachedData(queryClient, query)?.version !== version) {
      await queryClient.fetchQuery({ ...query, staleTime: 0 });
    }
  }
}
