import type { AuthSession } from '@swathline/domain/schemas/accounts';
import type { Adapters } from '@/adapters/adapters';
import type { Billing } from '@/adapters/billing';
import { createApiClient } from '@/lib/api/apiClient';
import { openQueryCache } from '@/lib/api/queryCache';
import { RobotLink } from '@/lib/robotLink/RobotLink';
import { LiveStream } from '@/lib/stream/LiveStream';
import { createStreamPushGateway, type PushGateway } from '@/lib/stream/pushGateway';
import { BleKeyring } from './bluetooth/BleKeyring';
import { BluetoothConnection } from './bluetooth/BluetoothConnection';
import { BluetoothScanner } from './bluetooth/BluetoothScanner';
import { ParamsWriter } from './mapping/ParamsWriter';
import { Recorder } from './mapping/Recorder';
import { RecordingList } from './mapping/RecordingList';
import { ZoneSaver } from './mapping/ZoneSaver';
import { AlertReceiver } from './monitoring/AlertReceiver';
import { BreachMonitor } from './monitoring/BreachMonitor';
import { FleetSync } from './monitoring/FleetSync';
import { loadUserStore, type UserContext } from './userContext';
import { type QueuedWrite, WriteQueue } from './WriteQueue';

export interface UserServices extends UserContext {
  billing: Billing;
  pushGateway: PushGateway;
  fleetSync: FleetSync;
  alertReceiver: AlertReceiver;
  scanner: BluetoothScanner;
  bluetooth: BluetoothConnection;
  breachMonitor: BreachMonitor;
  writeQueue: WriteQueue;
  recordings: RecordingList;
  recorder: Recorder;
  zoneSaver: ZoneSaver;
  paramsWriter: ParamsWriter;
  stop: () => void;
  /** Erases what came from the server. Unsent work stays. */
  clearCachedData: () => Promise<void>;
}

/** Loads the user's stored state, wires the services together and starts them. */
export async function startUserServices(
  adapters: Adapters,
  { token, user }: AuthSession,
  onUnauthorized: () => void,
): Promise<UserServices> {
  const { serverUrl } = adapters;
  const api = createApiClient({ serverUrl, token, onUnauthorized });
  const { queryClient, clearCache } = await openQueryCache(adapters.storage, user.id);
  const context: UserContext = { userId: user.id, adapters, api, queryClient };

  const stream = new LiveStream(adapters.openStream, serverUrl, token);
  const pushGateway = createStreamPushGateway(api, stream, adapters.platformName);
  const writeQueue = new WriteQueue(
    context,
    await loadUserStore<QueuedWrite[]>(context, 'writeQueue', []),
  );

  const robotLink = new RobotLink(adapters.bleTransport);
  const keyring = await BleKeyring.load(context);
  const scanner = new BluetoothScanner(adapters, robotLink);
  const bluetooth = new BluetoothConnection(adapters.clock, robotLink, keyring);

  const fleetSync = new FleetSync(context, stream, keyring);
  const alertReceiver = await AlertReceiver.load(context, stream, pushGateway);
  const breachMonitor = await BreachMonitor.load(context, bluetooth, writeQueue, alertReceiver);

  const recordings = await RecordingList.load(context);
  const recorder = new Recorder(adapters, bluetooth, recordings);
  const zoneSaver = new ZoneSaver(context, bluetooth, recordings, writeQueue);
  const paramsWriter = new ParamsWriter(context, bluetooth, writeQueue);

  function sendWrite(write: QueuedWrite): Promise<void> {
    switch (write.kind) {
      case 'breach':
        return breachMonitor.uploadBreach(write);
      case 'params':
        return paramsWriter.uploadParams(write);
      case 'mappingSession':
        return zoneSaver.uploadRecording(write.id);
    }
  }

  const stopFunctions = [
    alertReceiver.start(),
    fleetSync.start(),
    breachMonitor.start(),
    recorder.start(),
    zoneSaver.start(),
    writeQueue.start(sendWrite),
    () => scanner.stop(),
    () => bluetooth.disconnect(),
    () => queryClient.clear(),
  ];

  return {
    ...context,
    billing: adapters.createBilling(api),
    pushGateway,
    fleetSync,
    alertReceiver,
    scanner,
    bluetooth,
    breachMonitor,
    writeQueue,
    recordings,
    recorder,
    zoneSaver,
    paramsWriter,
    stop: () => stopFunctions.forEach((stopService) => stopService()),
    async clearCachedData() {
      await Promise.all([clearCache(), keyring.retainKeys([])]);
    },
  };
}
