import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { ConnectedRobot } from '@/store/bluetooth/BluetoothConnection';
import { useServices } from './useServices';

/** Scans while the calling screen has focus. */
export function useBluetoothScan(): void {
  const { scanner } = useServices();
  useFocusEffect(useCallback(() => scanner.requestScan(), [scanner]));
}

export function useIsInRange(serial: string): boolean {
  useBluetoothScan();
  return useStore(useServices().scanner.store, ({ nearbyRobots }) =>
    nearbyRobots.some((nearby) => nearby.serial === serial),
  );
}

/** A value read over Bluetooth, or undefined while the robot is not connected. */
export function useConnectedValue<Key extends keyof ConnectedRobot>(
  robotId: string,
  key: Key,
): ConnectedRobot[Key] | undefined {
  return useStore(useServices().bluetooth.store, ({ connected }) =>
    connected?.robotId === robotId ? connected[key] : undefined,
  );
}

export function useIsConnected(robotId: string): boolean {
  return useConnectedValue(robotId, 'robotId') !== undefined;
}
