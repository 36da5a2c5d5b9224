import { readFile } from 'node:fs/promises';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import type { Database } from '@swathline/server/db/database';
import fastify, { type FastifyInstance } from 'fastify';
import { STORE_BEHAVIOURS, type StoreBehaviour } from '../../test/fakes/fakeBilling';
import { DEMO_DEVICES, DEMO_PIN } from '../demo';
import { createFakeBleTransport } from '../robot/fakeBleTransport';
import type { MailCatcher } from '../server/mailCatcher';
import { registerBleBridge } from './bleBridge';
import { type Control, createChoice, listDeviceControls } from './controls';
import { SimulatedDevice } from './SimulatedDevice';

interface Panel {
  id: string;
  title: string;
  summary: string;
  controls: Control[];
  onChange?: () => void;
}

function createDevicePanel(device: SimulatedDevice): Panel {
  const { credentials, zones, params } = device.robot;
  return {
    id: credentials.serial,
    title: device.name ?? 'Unclaimed robot',
    summary: `${credentials.serial} · PIN ${DEMO_PIN} · zones: ${zones.size} · parameters version ${params.version}`,
    controls: listDeviceControls(device),
    onChange: () => device.scheduleImmediateReport(),
  };
}

/** Starts the fake robots, and builds the server for their control page, Bluetooth and caught mail. */
export async function buildSimulator(
  serverUrl: string,
  appOrigins: string[],
  database: Database,
  mailCatcher: MailCatcher,
): Promise<FastifyInstance> {
  const devices = DEMO_DEVICES.map(
    (demoDevice) => new SimulatedDevice(demoDevice, serverUrl, database),
  );
  devices.forEach((device) => device.start());
  let storeBehaviour: StoreBehaviour = 'granted';

  function listPanels(): Panel[] {
    const controls = createChoice(
      'Purchases',
      STORE_BEHAVIOURS,
      storeBehaviour,
      (behaviour) => (storeBehaviour = behaviour),
    );
    return [
      ...devices.map(createDevicePanel),
      { id: 'store', title: 'App store', summary: 'How the fake store answers', controls },
    ];
  }

  const app = fastify();
  await app.register(cors, { origin: appOrigins });
  await app.register(websocket);
  registerBleBridge(app, createFakeBleTransport(devices.map(({ peripheral }) => peripheral)));

  app.get('/', async (_request, reply) =>
    reply.type('text/html').send(await readFile(new URL('controlPage.html', import.meta.url))),
  );
  app.get('/panels', listPanels);
  app.post<{ Params: { id: string; label: string } }>(
    '/panels/:id/:label',
    async ({ params }, reply) => {
      const panel = listPanels().find(({ id }) => id === params.id);
      const control = panel?.controls.find(({ label }) => label === params.label);
      await control?.run();
      panel?.onChange?.();
      return reply.status(control ? 200 : 404).send({});
    },
  );
  app.get('/store', () => storeBehaviour);
  app.get('/mail', { websocket: true }, (socket) => {
    socket.on(
      'close',
      mailCatcher.subscribe((mail) => socket.send(JSON.stringify(mail))),
    );
  });
  return app;
}
