import * as z from 'zod/mini';
import { createPatience } from '@/lib/patience';
import type { Services } from '@/services/services';
import { defineRecord, seal, unseal } from '@/storage/record-kind';
import type { Records } from '@/storage/records';

export const PIN_LENGTH = 4;
/** One failed read may be a locked phone. This many launches in a row are a broken store. */
const BROKEN_AFTER_LAUNCHES = 3;

export const pinSchema = z.string().check(z.length(PIN_LENGTH), z.regex(/^\d+$/));

const secretSchema = z.object({ pinHash: z.string(), pinSalt: z.string() });
type Secret = z.infer<typeof secretSchema>;

/** In the secure store. */
export const pinRecord = defineRecord({ key: 'parent-pin', owner: 'family', schema: secretSchema });

const troubleRecord = defineRecord({
  key: 'secure-store',
  owner: 'device',
  schema: z.object({
    unreadableLaunches: z.int(),
    /** A change that the secure store wouldn't take. It outranks whatever is in there. */
    refused: z.nullable(z.object({ secret: z.nullable(secretSchema) })),
  }),
});
const NO_TROUBLE = { unreadableLaunches: 0, refused: null };

/** Keeps a salted hash of the PIN in the phone's secure store, and copes with one that is broken. */
export async function openPinVault(
  { clock, cryptography, secrets }: Pick<Services, 'clock' | 'cryptography' | 'secrets'>,
  records: Records,
) {
  const { waitFor } = createPatience(clock);
  const trouble = records.cell(troubleRecord, NO_TROUBLE);
  const hash = (pin: string, salt: string) =>
    cryptography.sha256Hex(new TextEncoder().encode(`${salt}:${pin}`));

  async function read(): Promise<Secret | 'missing' | 'unreadable'> {
    const { refused } = trouble.getState();
    if (refused) return refused.secret ?? 'missing';
    const text = await waitFor(secrets.get(pinRecord.key)).catch(() => '');
    if (text === null) return 'missing';
    const found = unseal(pinRecord, text);
    if (typeof found === 'string') return 'unreadable';
    void trouble.clear();
    return found.value;
  }

  async function isTaken(text: string | null) {
    const { key } = pinRecord;
    await (text === null ? secrets.remove(key) : secrets.set(key, text));
    return (await secrets.get(key)) === text;
  }

  /** Resolves to whether the next launch will find it so. */
  async function write(secret: Secret | null): Promise<boolean> {
    const before = trouble.getState();
    if (await waitFor(isTaken(secret && seal(pinRecord, secret))).catch(() => false)) {
      return (await trouble.clear()) || before.refused === null;
    }
    const landed = await trouble.save({ ...NO_TROUBLE, refused: { secret } });
    if (!landed) void trouble.save(before);
    return landed;
  }

  // The iOS keychain outlives an uninstall, and a store that refused a change may take it now.
  const owed = records.wasEmpty ? { secret: null } : trouble.getState().refused;
  if (owed) await write(owed.secret);

  return {
    isMissing: async () => (await read()) === 'missing',

    /** Call it once a launch, in the foreground. Resolves to whether the PIN is gone for good. */
    async inspect(): Promise<boolean> {
      const secret = await read();
      if (secret !== 'unreadable') return secret === 'missing';
      const unreadableLaunches = trouble.getState().unreadableLaunches + 1;
      void trouble.save({ ...NO_TROUBLE, unreadableLaunches });
      return unreadableLaunches >= BROKEN_AFTER_LAUNCHES;
    },

    async store(pin: string): Promise<boolean> {
      const pinSalt = await cryptography.saltHex();
      return write({ pinHash: await hash(pinSchema.parse(pin), pinSalt), pinSalt });
    },

    async compare(pin: string): Promise<'right' | 'wrong' | 'missing' | 'unreadable'> {
      const secret = await read();
      if (typeof secret === 'string') return secret;
      return (await hash(pin, secret.pinSalt)) === secret.pinHash ? 'right' : 'wrong';
    },
  };
}
