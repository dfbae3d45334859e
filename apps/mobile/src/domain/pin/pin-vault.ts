import * as z from 'zod/mini';
import type { Services } from '@/services/services';
import { seal, unseal } from '@/storage/envelope';

export const PIN_SECRET = 'parent-pin';
export const PIN_LENGTH = 4;

export const pinSchema = z.string().check(z.length(PIN_LENGTH), z.regex(/^\d+$/));

const secretSchema = z.object({ pinHash: z.string(), pinSalt: z.string() });

/** Keeps a salted hash of the PIN in the phone's secure store. */
export function createPinVault({
  cryptography,
  secrets,
}: Pick<Services, 'cryptography' | 'secrets'>) {
  const hash = (pin: string, salt: string) =>
    cryptography.sha256Hex(new TextEncoder().encode(`${salt}:${pin}`));

  return {
    /** A read that fails, as on a locked phone, never means "no PIN". */
    isEmpty: () =>
      secrets.get(PIN_SECRET).then(
        (text) => text === null,
        () => false,
      ),

    async store(pin: string) {
      const pinSalt = await cryptography.saltHex();
      const pinHash = await hash(pinSchema.parse(pin), pinSalt);
      await secrets.set(PIN_SECRET, seal({ pinHash, pinSalt }));
    },

    async compare(pin: string): Promise<'right' | 'wrong' | 'missing' | 'unreadable'> {
      try {
        const text = await secrets.get(PIN_SECRET);
        if (text === null) return 'missing';
        const secret = unseal(text, secretSchema);
        if (!secret) return 'unreadable';
        return (await hash(pin, secret.pinSalt)) === secret.pinHash ? 'right' : 'wrong';
      } catch {
        return 'unreadable';
      }
    },
  };
}
