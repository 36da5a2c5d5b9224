import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Adapters } from '@/adapters/adapters';
import type { BleFailure } from '@/adapters/bleTransport';
import { useServices } from '@/hooks/useServices';
import { BLE_FAILURE_MESSAGES } from '@/lib/errorMessages';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { BluetoothOffIcon, SettingsIcon } from '../ui/icons';
import { Row } from '../ui/Layout';

const RECOVERY_ACTIONS: Partial<
  Record<BleFailure, { title: string; settingsPage: Parameters<Adapters['openSystemSettings']>[0] }>
> = {
  permissionDenied: { title: 'Bluetooth access is denied', settingsPage: 'app' },
  poweredOff: { title: 'Bluetooth is off', settingsPage: 'bluetooth' },
  locationOff: { title: 'Location is off', settingsPage: 'location' },
};

/** Explains why the scan cannot run. Renders nothing while it runs. */
export function ScanFailureNotice(): ReactNode {
  const { scanner, adapters } = useServices();
  const failure = useStore(scanner.store, (state) => state.failure);
  if (!failure) return null;
  const recoveryAction = RECOVERY_ACTIONS[failure];
  return (
    <>
      <Banner
        tone="warning"
        icon={BluetoothOffIcon}
        title={recoveryAction?.title ?? 'The search stopped'}
        message={BLE_FAILURE_MESSAGES[failure]}
      />
      <Row>
        {recoveryAction && (
          <Button
            fill
            label="Open settings"
            icon={SettingsIcon}
            onPress={() => void adapters.openSystemSettings(recoveryAction.settingsPage)}
          />
        )}
        <Button fill label="Search again" onPress={() => scanner.startScan()} />
      </Row>
    </>
  );
}
