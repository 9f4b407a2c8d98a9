import { v4 } from 'uuid';

/** Hermes has no `crypto`, and these ids never leave the device, so `Math.random` suffices. */
export function createUuid(): string {
  return v4({ random: Uint8Array.from({ length: 16 }, () => Math.floor(Math.random() * 256)) });
}
