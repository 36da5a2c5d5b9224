import { getFixPosition } from '@swathline/domain/monitoring/fix';
import type { Configuration } from '@swathline/domain/schemas/configuration';
import type { MapChanges } from '@swathline/domain/schemas/mapping';
import type { VersionedParams } from '@swathline/domain/schemas/params';
import type { Robot, RobotStatus } from '@swathline/domain/schemas/robots';
import type { Fix, Reading } from '@swathline/domain/schemas/telemetry';
import type { Clock } from '@swathline/domain/time';
import { createStore } from 'zustand/vanilla';
import { BleError } from '@/adapters/bleTransport';
import type { Unsubscribe } from '@/adapters/platform';
import type { RobotLink } from '@/lib/robotLink/RobotLink';
import { createSerialExecutor } from '@/lib/serialExecutor';
import type { BleKeyring } from './BleKeyring';

const STATUS_INTERVAL_MS = 3000;

export interface ConnectedRobot {
  robotId: string;
  status: RobotStatus;
  params: VersionedParams;
  /** The robot's values that the user accepted after a conflict. */
  acceptedParams?: VersionedParams;
  configuration: Configuration;
}

interface ConnectionObserver {
  onConnect?: (robotId: string) => void;
  onFix?: (robotId: string, fix: Fix) => void;
  onDisconnect?: (robotId: string) => void;
}

/** The Bluetooth connection to one robot, and what was last read over it. */
export class BluetoothConnection {
  readonly store = createStore<{ connected: ConnectedRobot | null }>(() => ({ connected: null }));

  private readonly observers = new Set<ConnectionObserver>();
  private readonly runConnect = createSerialExecutor();
  private pollTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly robotLink: RobotLink,
    private readonly keyring: BleKeyring,
  ) {}

  addObserver(observer: ConnectionObserver): Unsubscribe {
    this.observers.add(observer);
    return () => this.observers.delete(observer);
  }

  getConnected(robotId: string): ConnectedRobot | null {
    const { connected } = this.store.getState();
    return connected?.robotId === robotId ? connected : null;
  }

  connect({ id: robotId, serial }: Pick<Robot, 'id' | 'serial'>): Promise<void> {
    return this.runConnect(async () => {
      if (this.getConnected(robotId)) return;
      this.disconnect();
      try {
        await this.robotLink.connect(serial, () => this.disconnect());
        const status = this.createStatus(robotId, await this.robotLink.readStatus());
        const params = await this.robotLink.readParams();
        const configuration = await this.robotLink.readConfiguration();
        await this.streamFixes(robotId, null);
        this.store.setState({ connected: { robotId, status, params, configuration } });
      } catch (error) {
        this.disconnect();
        throw error;
      }
      this.schedulePoll(robotId);
      this.observers.forEach((observer) => observer.onConnect?.(robotId));
    });
  }

  disconnect(): void {
    clearTimeout(this.pollTimer);
    this.robotLink.disconnect();
    const { connected } = this.store.getState();
    if (!connected) return;
    this.store.setState({ connected: null });
    this.observers.forEach((observer) => observer.onDisconnect?.(connected.robotId));
  }

  /** Tells the robot which mapping session is recording, or with null that none is. */
  async setMappingSession(robotId: string, mappingSessionId: string | null): Promise<void> {
    this.requireConnected(robotId);
    await this.streamFixes(robotId, mappingSessionId);
  }

  /** Returns the robot's parameters after the write. They differ from `params` in a conflict. */
  async writeParams(robotId: string, params: VersionedParams): Promise<VersionedParams> {
    this.requireConnected(robotId);
    return this.robotLink.writeParams(params, await this.keyring.getCredentials(robotId));
  }

  async writeMap(robotId: string, changes: MapChanges): Promise<void> {
    this.requireConnected(robotId);
    await this.robotLink.writeMap(changes, await this.keyring.getCredentials(robotId));
  }

  /** For changes that the server already holds: the cloud module delivers what Bluetooth misses. */
  forwardMapChanges(robotId: string, changes: MapChanges): void {
    this.writeMap(robotId, changes).catch(() => {});
  }

  private requireConnected(robotId: string): void {
    if (!this.getConnected(robotId)) throw new BleError('disconnected', `robot ${robotId}`);
  }

  private streamFixes(robotId: string, mappingSessionId: string | null): Promise<void> {
    return this.robotLink.streamFixes((fix) => {
      const connected = this.getConnected(robotId);
      if (!connected) return;
      this.updateConnected(robotId, {
        status: this.createStatus(robotId, { ...connected.status, ...fix }),
      });
      this.observers.forEach((observer) => observer.onFix?.(robotId, fix));
    }, mappingSessionId);
  }

  private schedulePoll(robotId: string): void {
    const pollStatus = async (): Promise<void> => {
      try {
        this.updateConnected(robotId, {
          status: this.createStatus(robotId, await this.robotLink.readStatus()),
        });
        this.updateConnected(robotId, { params: await this.robotLink.readParams() });
        this.schedulePoll(robotId);
      } catch {
        if (this.getConnected(robotId)) this.disconnect();
      }
    };
    this.pollTimer = setTimeout(() => void pollStatus(), STATUS_INTERVAL_MS);
  }

  /** Without a fix, the previous position stays, with its own time. */
  private createStatus(robotId: string, reading: Reading): RobotStatus {
    const updatedAt = this.clock.getNow().toISOString();
    if (getFixPosition(reading)) return { ...reading, robotId, updatedAt, positionAt: updatedAt };
    const { lat = null, lon = null, positionAt = null } = this.getConnected(robotId)?.status ?? {};
    return { ...reading, robotId, updatedAt, fixType: 'none', lat, lon, positionAt };
  }

  updateConnected(robotId: string, changes: Partial<ConnectedRobot>): void {
    const connected = this.getConnected(robotId);
    if (connected) this.store.setState({ connected: { ...connected, ...changes } });
  }
}
