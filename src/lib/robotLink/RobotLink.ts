import { computeWriteMac } from '@swathline/domain/ble/authentication';
import { decodeAdvertisedSerial } from '@swathline/domain/ble/gatt';
import {
  BLE_RESULT_SCHEMAS,
  type BleCommand,
  type BleWriteMethod,
} from '@swathline/domain/ble/messages';
import type { Configuration } from '@swathline/domain/schemas/configuration';
import type { MapChanges } from '@swathline/domain/schemas/mapping';
import type { VersionedParams } from '@swathline/domain/schemas/params';
import type { BleCredentials } from '@swathline/domain/schemas/robots';
import type { Fix, Reading } from '@swathline/domain/schemas/telemetry';
import { BleError, type BleTransport } from '@/adapters/bleTransport';
import { createSerialExecutor } from '../serialExecutor';
import { BleChannel } from './BleChannel';

export interface ScanResult {
  serial: string;
  rssi: number | null;
}

/** The robot protocol over a `BleTransport`. It holds one connection at a time. */
export class RobotLink {
  private readonly serialsByPeripheralId = new Map<string, string>();
  private readonly peripheralIdsBySerial = new Map<string, string>();
  /** A robot holds one challenge at a time, so writes must not interleave. */
  private readonly runWrite = createSerialExecutor();
  private channel: BleChannel | null = null;

  constructor(private readonly transport: BleTransport) {}

  /** Resolves to a function that stops the scan. */
  scan(
    onResult: (result: ScanResult) => void,
    onError: (error: BleError) => void,
  ): Promise<() => void> {
    return this.transport.startScan(({ peripheralId, manufacturerData, rssi }) => {
      const serial = manufacturerData
        ? decodeAdvertisedSerial(manufacturerData)
        : this.serialsByPeripheralId.get(peripheralId);
      if (!serial) return;
      this.serialsByPeripheralId.set(peripheralId, serial);
      this.peripheralIdsBySerial.set(serial, peripheralId);
      onResult({ serial, rssi });
    }, onError);
  }

  /** Connects to a robot that a scan has found. */
  async connect(serial: string, onDisconnect: () => void): Promise<void> {
    this.disconnect();
    const peripheralId = this.peripheralIdsBySerial.get(serial);
    if (!peripheralId) throw new BleError('notFound', `no scan found serial ${serial}`);

    const connection = await this.transport.connect(peripheralId, {
      onFrame: (frame) => this.channel?.receiveFrame(frame),
      onDisconnect: () => {
        this.disconnect();
        onDisconnect();
      },
    });
    this.channel = new BleChannel(connection);

    const identity = BLE_RESULT_SCHEMAS.readIdentity.parse(
      await this.sendCommand({ method: 'readIdentity' }),
    );
    if (identity.serial !== serial) {
      this.disconnect();
      throw new BleError('notFound', `connected to serial ${identity.serial}, expected ${serial}`);
    }
  }

  disconnect(): void {
    this.channel?.close();
    this.channel = null;
  }

  async readStatus(): Promise<Reading> {
    return BLE_RESULT_SCHEMAS.readStatus.parse(await this.sendCommand({ method: 'readStatus' }));
  }

  async readParams(): Promise<VersionedParams> {
    return BLE_RESULT_SCHEMAS.readParams.parse(await this.sendCommand({ method: 'readParams' }));
  }

  async readConfiguration(): Promise<Configuration> {
    return BLE_RESULT_SCHEMAS.readConfiguration.parse(
      await this.sendCommand({ method: 'readConfiguration' }),
    );
  }

  /** Streams fixes until the disconnect. With `mappingSessionId`, the robot sends them faster. */
  async streamFixes(onFix: (fix: Fix) => void, mappingSessionId: string | null): Promise<void> {
    if (this.channel) this.channel.onFix = onFix;
    await this.sendCommand({ method: 'startFixes', mappingSessionId });
  }

  /** Returns the robot's parameters after the write. They differ from `params` in a conflict. */
  async writeParams(
    params: VersionedParams,
    credentials: BleCredentials,
  ): Promise<VersionedParams> {
    return BLE_RESULT_SCHEMAS.writeParams.parse(
      await this.sendWrite('writeParams', params, credentials),
    );
  }

  async writeMap(changes: MapChanges, credentials: BleCredentials): Promise<void> {
    await this.sendWrite('writeMap', changes, credentials);
  }

  private sendWrite(
    method: BleWriteMethod,
    payload: object,
    { bleAuthKey, claimVersion }: BleCredentials,
  ): Promise<unknown> {
    return this.runWrite(async () => {
      const { nonce } = BLE_RESULT_SCHEMAS.createChallenge.parse(
        await this.sendCommand({ method: 'createChallenge' }),
      );
      const body = JSON.stringify(payload);
      return this.sendCommand({
        method,
        body,
        claimVersion,
        mac: computeWriteMac(bleAuthKey, nonce, method, body),
      });
    });
  }

  private sendCommand(command: BleCommand): Promise<unknown> {
    return this.channel?.sendCommand(command) ?? Promise.reject(new BleError('disconnected'));
  }
}
