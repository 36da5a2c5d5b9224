import { z } from 'zod';
import { BleError, type BleTransport } from '@/adapters/bleTransport';

const advertisementSchema = z.object({
  peripheralId: z.string(),
  manufacturerData: z.array(z.number()).transform((bytes) => Uint8Array.from(bytes)),
  rssi: z.number(),
});

/** Carries Bluetooth frames to the simulator's fake robots over WebSockets. */
export function createSocketBleTransport(socketUrl: string): BleTransport {
  return {
    startScan: (onAdvertisement) =>
      new Promise((resolve, reject) => {
        const socket = new WebSocket(`${socketUrl}/ble/scan`);
        socket.onopen = () => resolve(() => socket.close());
        socket.onerror = () => reject(new BleError('poweredOff', 'the simulator is not running'));
        socket.onmessage = ({ data }: MessageEvent<string>) =>
          onAdvertisement(advertisementSchema.parse(JSON.parse(data)));
      }),

    connect: (peripheralId, { onFrame, onDisconnect }) =>
      new Promise((resolve, reject) => {
        const socket = new WebSocket(`${socketUrl}/ble/peripherals/${peripheralId}`);
        socket.binaryType = 'arraybuffer';
        socket.onclose = () => reject(new BleError('notFound'));
        // The only text message accepts the connection and holds the frame size.
        socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
          if (typeof data !== 'string') return onFrame(new Uint8Array(data));
          socket.onclose = onDisconnect;
          resolve({
            maxFrameBytes: Number(data),
            writeFrame: async (frame) => socket.send(new Uint8Array(frame)),
            disconnect() {
              socket.onclose = null;
              socket.close();
            },
          });
        };
      }),
  };
}
