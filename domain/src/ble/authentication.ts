import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { BleWriteMethod } from './messages';

function computeHmac(hexKey: string, text: string): string {
  return bytesToHex(hmac(sha256, hexToBytes(hexKey), utf8ToBytes(text)));
}

export function deriveBleAuthKey(bleAuthSecret: string, claimVersion: number): string {
  return computeHmac(bleAuthSecret, `swathline-ble:${claimVersion}`);
}

/** Covers `method` and `body`, so a captured response authorizes no other write. */
export function computeWriteMac(
  bleAuthKey: string,
  nonce: string,
  method: BleWriteMethod,
  body: string,
): string {
  return computeHmac(bleAuthKey, `${nonce}\n${method}\n${body}`);
}
