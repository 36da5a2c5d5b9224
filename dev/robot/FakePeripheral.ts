import { randomBytes } from 'node:crypto';
import { computeWriteMac, deriveBleAuthKey } from '@swathline/domain/ble/authentication';
import { encodeFrames, FrameDecoder, MIN_FRAME_BYTES } from '@swathline/domain/ble/frames';
import {
  type BleCommand,
  bleRequestSchema,
  type BleResponse,
  type BleWriteCommand,
  decodeMessage,
  encodeMessage,
} from '@swathline/domain/ble/messages';
import { mapChangesSchema } from '@swathline/domain/schemas/mapping';
import { versionedParamsSchema } from '@swathline/domain/schemas/params';
import {
  type Advertisement,
  type BleConnection,
  BleError,
  type ConnectionListeners,
} from '@/adapters/bleTransport';
import type { FakeRobot } from './FakeRobot';

const TEST_COMPANY_ID = [0xff, 0xff];

/** The robot's side of the Bluetooth protocol, with the smallest frames that a phone can negotiate. */
export class FakePeripheral {
  isInRange = true;
  mappingSessionId: string | null = null;

  private central: ConnectionListeners | null = null;
  private nonce: string | null = null;

  constructor(readonly robot: FakeRobot) {}

  /** A robot does not advertise while it is connected. */
  getAdvertisement(): Advertisement | null {
    if (!this.isInRange || this.central) return null;
    const { serial } = this.robot.credentials;
    return {
      peripheralId: serial,
      manufacturerData: Uint8Array.of(...TEST_COMPANY_ID, ...new TextEncoder().encode(serial)),
      rssi: -58,
    };
  }

  acceptConnection(central: ConnectionListeners): BleConnection {
    if (!this.isInRange || this.central) throw new BleError('notFound');
    this.central = central;
    const decoder = new FrameDecoder();
    return {
      maxFrameBytes: MIN_FRAME_BYTES,
      writeFrame: async (frame) => {
        if (this.central !== central) throw new BleError('disconnected');
        const payload = decoder.decodeFrame(frame);
        if (payload) this.handleRequest(decodeMessage(payload, bleRequestSchema));
      },
      disconnect: () => {
        if (this.central === central) this.endConnection();
      },
    };
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    const { central } = this;
    if (isInRange || !central) return;
    this.endConnection();
    central.onDisconnect();
  }

  notifyFix(): void {
    const { lat, lon, fixType } = this.robot.reading;
    this.sendResponse({ type: 'fix', fix: { lat, lon, fixType } });
  }

  private endConnection(): void {
    this.central = null;
    this.mappingSessionId = null;
    this.nonce = null;
  }

  private handleRequest(request: BleCommand & { id: number }): void {
    const { id } = request;
    if ('mac' in request && !this.authorizeWrite(request))
      this.sendResponse({ type: 'error', id, code: 'unauthorized' });
    else this.sendResponse({ type: 'result', id, result: this.executeCommand(request) });
  }

  private authorizeWrite({ method, body, claimVersion, mac }: BleWriteCommand): boolean {
    const { robot, nonce } = this;
    this.nonce = null;
    if (!nonce || claimVersion < robot.claimVersion) return false;
    if (
      mac !==
      computeWriteMac(
        deriveBleAuthKey(robot.credentials.bleAuthSecret, claimVersion),
        nonce,
        method,
        body,
      )
    )
      return false;
    robot.adoptClaimVersion(claimVersion);
    return true;
  }

  private executeCommand(command: BleCommand): object {
    const { robot } = this;
    switch (command.method) {
      case 'readIdentity':
        return { serial: robot.credentials.serial, claimVersion: robot.claimVersion };
      case 'readStatus':
        return robot.getReading();
      case 'readParams':
        return robot.params;
      case 'readConfiguration':
        return robot.getConfiguration();
      case 'startFixes':
        this.mappingSessionId = command.mappingSessionId;
        return {};
      case 'createChallenge':
        this.nonce = randomBytes(16).toString('hex');
        return { nonce: this.nonce };
      case 'writeParams':
        robot.applyParams(versionedParamsSchema.parse(JSON.parse(command.body)));
        return robot.params;
      case 'writeMap':
        robot.applyMapChanges(mapChangesSchema.parse(JSON.parse(command.body)));
        return {};
    }
  }

  private sendResponse(response: BleResponse): void {
    for (const frame of encodeFrames(encodeMessage(response), MIN_FRAME_BYTES))
      this.central?.onFrame(frame);
  }
}
