import { eventEndpoints } from '@swathline/domain/endpoints/events';
import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import { getFixPosition } from '@swathline/domain/monitoring/fix';
import {
  evaluateGeofence,
  isOutsideGeofence,
  type PreparedGeofence,
  prepareGeofence,
} from '@swathline/domain/monitoring/geofence';
import type { Geofence } from '@swathline/domain/schemas/geofence';
import type { LatLon } from '@swathline/domain/schemas/primitives';
import type { Fix } from '@swathline/domain/schemas/telemetry';
import { createStore } from 'zustand/vanilla';
import { createGeofenceQuery, getCachedData, getCachedRobot } from '@/lib/api/queries';
import { joinDetails } from '@/lib/format/labels';
import type { BluetoothConnection } from '../bluetooth/BluetoothConnection';
import type { PersistedStore } from '../persistedStore';
import { loadUserStore, type UserContext } from '../userContext';
import type { BreachWrite, WriteQueue } from '../WriteQueue';
import type { AlertReceiver } from './AlertReceiver';

/** Applies the server's geofence rule to Bluetooth fixes. It needs no network or subscription. */
export class BreachMonitor {
  readonly store = createStore<{ openBreach: BreachWrite | null }>(() => ({ openBreach: null }));

  private readonly preparedGeofences = new WeakMap<Geofence, PreparedGeofence>();
  private wasOutside = false;
  private newestFixAt = '';

  private constructor(
    private readonly context: UserContext,
    private readonly bluetooth: BluetoothConnection,
    private readonly writeQueue: WriteQueue,
    private readonly alertReceiver: AlertReceiver,
    /** The open breach, ended at its newest fix. It is uploaded if the app stops during the breach. */
    private readonly checkpoint: PersistedStore<BreachWrite | null>,
  ) {}

  static async load(
    context: UserContext,
    bluetooth: BluetoothConnection,
    writeQueue: WriteQueue,
    alertReceiver: AlertReceiver,
  ): Promise<BreachMonitor> {
    const checkpoint = await loadUserStore<BreachWrite | null>(context, 'breachCheckpoint', null);
    const monitor = new BreachMonitor(context, bluetooth, writeQueue, alertReceiver, checkpoint);
    await monitor.enqueueEndedBreach(checkpoint.getState());
    return monitor;
  }

  start(): () => void {
    return this.bluetooth.addObserver({
      onFix: (robotId, fix) => this.evaluateFix(robotId, fix),
      onDisconnect: () => {
        this.wasOutside = false;
        this.closeBreach();
      },
    });
  }

  async uploadBreach({ id, robotId, body }: BreachWrite): Promise<void> {
    await this.context.api.request(eventEndpoints.uploadBreach, {
      params: { id: robotId, eventId: id },
      body,
    });
    void this.context.queryClient.invalidateQueries();
  }

  private evaluateFix(robotId: string, fix: Fix): void {
    const position = getFixPosition(fix);
    const geofence = this.getGeofence(robotId);
    if (!position || !geofence) return;

    const isOutside = isOutsideGeofence(geofence, position);
    const result = evaluateGeofence(this.wasOutside, isOutside);
    this.wasOutside = isOutside;
    this.newestFixAt = this.context.adapters.clock.getNow().toISOString();
    if (result === 'inside') this.closeBreach();
    if (result === 'breach' && !this.store.getState().openBreach)
      this.openBreach(robotId, position, geofence.version);

    const endedBreach = this.getObservedInterval();
    if (endedBreach) this.checkpoint.updateState(() => endedBreach).catch(() => {});
  }

  private getGeofence(robotId: string): PreparedGeofence | undefined {
    const geofence = getCachedData(
      this.context.queryClient,
      createGeofenceQuery(this.context.api, robotId),
    );
    if (!geofence) return undefined;
    if (!this.preparedGeofences.has(geofence))
      this.preparedGeofences.set(geofence, prepareGeofence(geofence));
    return this.preparedGeofences.get(geofence);
  }

  private openBreach(robotId: string, [lat, lon]: LatLon, geofenceVersion: number): void {
    const { adapters, queryClient } = this.context;
    const id = adapters.createId();
    const at = this.newestFixAt;
    const openBreach: BreachWrite = {
      kind: 'breach',
      id,
      robotId,
      body: { at, clearedAt: null, lat, lon, geofenceVersion },
    };
    this.store.setState({ openBreach });

    const robot = getCachedRobot(queryClient, robotId);
    this.alertReceiver
      .showAlert({
        id,
        eventId: null,
        robotId,
        severity: 'critical',
        title: `${robot?.name ?? 'Robot'}: ${EVENT_TYPES.geofence.title}`,
        body: joinDetails(robot?.siteCode, robot?.serial, 'seen over Bluetooth'),
      })
      .catch(() => {}); // The banner shows the alarm regardless.
    void this.submitBreach(openBreach);
  }

  private closeBreach(): void {
    const endedBreach = this.getObservedInterval();
    if (!endedBreach) return;
    this.store.setState({ openBreach: null });
    void this.enqueueEndedBreach(endedBreach);
  }

  /** Returns a copy of the open breach that ends at the newest fix. */
  private getObservedInterval(): BreachWrite | null {
    const { openBreach } = this.store.getState();
    return (
      openBreach && { ...openBreach, body: { ...openBreach.body, clearedAt: this.newestFixAt } }
    );
  }

  private async enqueueEndedBreach(breach: BreachWrite | null): Promise<void> {
    if (!breach) return;
    if (await this.submitBreach(breach)) {
      await this.checkpoint.updateState((stored) => (stored?.id === breach.id ? null : stored));
    }
  }

  /** Returns whether the breach is queued. With the phone's storage full, it is sent directly. */
  private async submitBreach(breach: BreachWrite): Promise<boolean> {
    try {
      await this.writeQueue.enqueueWrite(breach);
      return true;
    } catch {
      this.uploadBreach(breach).catch(() => {});
      return false;
    }
  }
}
