import { CryptoDigestAlgorithm, digest, getRandomBytesAsync, randomUUID } from 'expo-crypto';

export interface Cryptography {
  uuid(): string;
  saltHex(): Promise<string>;
  sha256Hex(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}

const toHex = (bytes: Uint8Array) =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

export const deviceCryptography: Cryptography = {
  uuid: randomUUID,
  // The synchronous call can fall back to Math.random.
  saltHex: async () => toHex(await getRandomBytesAsync(16)),
  sha256Hex: async (bytes) =>
    toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),
};
