import type { FastifyInstance } from 'fastify';
import type { BleTransport } from '@/adapters/bleTransport';

/** Serves `transport` over WebSockets: one for a scan, and one for each connection. */
export function registerBleBridge(app: FastifyInstance, transport: BleTransport): void {
  app.get('/ble/scan', { websocket: true }, async (socket) => {
    const stopScan = await transport.startScan(
      (advertisement) =>
        socket.send(
          JSON.stringify({
            ...advertisement,
            manufacturerData: [...(advertisement.manufacturerData ?? [])],
          }),
        ),
      () => socket.close(),
    );
    socket.on('close', stopScan);
  });

  app.get<{ Params: { peripheralId: string } }>(
    '/ble/peripherals/:peripheralId',
    { websocket: true },
    async (socket, { params }) => {
      const connection = await transport.connect(params.peripheralId, {
        onFrame: (frame) => socket.send(frame),
        onDisconnect: () => socket.close(),
      });
      socket.on(
        'message',
        (frame: Buffer) => void connection.writeFrame(frame).catch(() => socket.close()),
      );
      socket.on('close', connection.disconnect);
      socket.send(String(connection.maxFrameBytes));
    },
  );
}
