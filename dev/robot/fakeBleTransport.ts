import { BleError, type BleTransport } from '@/adapters/bleTransport';
import type { FakePeripheral } from './FakePeripheral';

const ADVERTISING_INTERVAL_MS = 250;

/** A transport to fake robots in the same process. */
export function createFakeBleTransport(peripherals: FakePeripheral[]): BleTransport {
  return {
    async startScan(onAdvertisement) {
      function reportAdvertisements(): void {
        peripherals
          .flatMap((peripheral) => peripheral.getAdvertisement() ?? [])
          .forEach(onAdvertisement);
      }
      reportAdvertisements();
      const timer = setInterval(reportAdvertisements, ADVERTISING_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    async connect(peripheralId, listeners) {
      const peripheral = peripherals.find(({ robot }) => robot.credentials.serial === peripheralId);
      if (!peripheral) throw new BleError('notFound', `peripheralId ${peripheralId}`);
      return peripheral.acceptConnection(listeners);
    },
  };
}
