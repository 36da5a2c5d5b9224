import { z } from 'zod';
import type { Adapters } from '@/adapters/adapters';
import {
  createFakeBilling,
  STORE_BEHAVIOURS,
  type StoreBehaviour,
} from '../../test/fakes/fakeBilling';
import { createSocketBleTransport } from './socketBleTransport';

export const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const SIMULATOR_URL = process.env.EXPO_PUBLIC_SIMULATOR_URL ?? '';
export const SIMULATOR_SOCKET_URL = SIMULATOR_URL.replace(/^http/, 'ws');

async function fetchStoreBehaviour(): Promise<StoreBehaviour> {
  const response = await fetch(`${SIMULATOR_URL}/store`);
  return z.enum(STORE_BEHAVIOURS).parse(await response.text());
}

/** The stand-ins that both development entries hand in. */
export const simulatorAdapters: Pick<Adapters, 'bleTransport' | 'createBilling'> = {
  bleTransport: createSocketBleTransport(SIMULATOR_SOCKET_URL),
  createBilling: (api) => createFakeBilling(api, fetchStoreBehaviour),
};
