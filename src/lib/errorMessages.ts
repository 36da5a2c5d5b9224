import { BillingError } from '@/adapters/billing';
import { BleError, type BleFailure } from '@/adapters/bleTransport';
import { ApiError } from './api/apiClient';

export const BLE_FAILURE_MESSAGES: Record<BleFailure, string> = {
  permissionDenied:
    'Swathline needs Bluetooth access to find robots nearby and to record their boundaries.',
  poweredOff: 'Turn on Bluetooth to find robots nearby.',
  locationOff: 'This phone finds Bluetooth devices only while location is turned on.',
  unsupported: 'This phone has no Bluetooth Low Energy.',
  notFound: 'The robot is not in Bluetooth range. Move closer and try again.',
  disconnected: 'The Bluetooth connection was lost. Move closer and try again.',
  timeout: 'The robot did not answer. Move closer and try again.',
  unauthorized: 'This phone has no valid key for the robot. Go online once, then try again.',
  invalidRequest: 'The robot refused the change. Its firmware may need an update.',
};

const BILLING_FAILURE_MESSAGES = {
  refused: 'The store did not complete the purchase.',
  unreachable: 'The store cannot be reached. Try again later.',
};

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof BleError) return BLE_FAILURE_MESSAGES[error.failure];
  if (error instanceof BillingError) return BILLING_FAILURE_MESSAGES[error.failure];
  return 'Something went wrong on this phone. Try again.';
}
