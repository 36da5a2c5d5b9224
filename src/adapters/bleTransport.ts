/** Why a Bluetooth operation failed. */
export type BleFailure =
  | 'permissionDenied'
  | 'poweredOff'
  | 'locationOff'
  | 'unsupported'
  | 'notFound'
  | 'disconnected'
  | 'timeout'
  | 'unauthorized'
  | 'invalidRequest';

export class BleError extends Error {
  constructor(
    readonly failure: BleFailure,
    detail?: string,
  ) {
    super(detail ? `Bluetooth ${failure}: ${detail}` : `Bluetooth ${failure}`);
  }
}

export interface Advertisement {
  peripheralId: string;
  /** Null in a packet that is not the scan response. */
  manufacturerData: Uint8Array | null;
  rssi: number | null;
}

export interface ConnectionListeners {
  onFrame: (frame: Uint8Array) => void;
  /** Not called after `disconnect`. */
  onDisconnect: () => void;
}

export interface BleConnection {
  maxFrameBytes: number;
  writeFrame: (frame: Uint8Array) => Promise<void>;
  disconnect: () => void;
}

/** Moves frames to and from a robot's GATT service. Every failure is a `BleError`. */
export interface BleTransport {
  /** Asks for permission where needed, then scans. Resolves to a function that stops the scan. */
  startScan: (
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: BleError) => void,
  ) => Promise<() => void>;
  connect: (peripheralId: string, listeners: ConnectionListeners) => Promise<BleConnection>;
}
