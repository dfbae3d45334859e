import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Cryptography } from '@/services/cryptography';

export const nodeCryptography: Cryptography = {
  uuid: randomUUID,
  saltHex: async () => randomBytes(16).toString('hex'),
  sha256Hex: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};
