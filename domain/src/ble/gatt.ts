import { serialSchema } from '../schemas/robots';

export const SERVICE_UUID = '7c1e0001-5a3b-4f6d-9e21-53574154484c';
/** Phone to robot: write with response. */
export const REQUEST_CHARACTERISTIC_UUID = '7c1e0002-5a3b-4f6d-9e21-53574154484c';
/** Robot to phone: notify. */
export const RESPONSE_CHARACTERISTIC_UUID = '7c1e0003-5a3b-4f6d-9e21-53574154484c';

const COMPANY_ID_BYTES = 2;

/** Manufacturer data is a company identifier followed by the serial in ASCII. */
export function decodeAdvertisedSerial(manufacturerData: Uint8Array): string | null {
  const text = new TextDecoder().decode(manufacturerData.subarray(COMPANY_ID_BYTES));
  return serialSchema.safeParse(text).data ?? null;
}
