import type * as z from 'zod/mini';

export type Owner = 'child' | 'family' | 'device';

type Migration = (data: unknown) => unknown;

/** All that storage knows about one kind of record. */
export interface RecordKind<T, O extends Owner = Owner> {
  /** With a closing slash where there are many, each under a name of its own. */
  key: string;
  owner: O;
  schema: z.ZodMiniType<T>;
  /** From version 1 to 2, from 2 to 3 and so on. Adding one is what raises the version. */
  migrations?: Migration[];
  /** Takes a lost record's place, wherever starting afresh would relax a parent's control. */
  ifLost?: (name: string) => NoInfer<T>;
}

export const defineRecord = <T, O extends Owner>(kind: RecordKind<T, O>) => kind;

export const migration =
  <Old>(oldSchema: z.ZodMiniType<Old>, upgrade: (old: Old) => unknown): Migration =>
  (data) =>
    upgrade(oldSchema.parse(data));

const versionOf = <T>({ migrations = [] }: RecordKind<T>) => migrations.length + 1;

export const seal = <T>(kind: RecordKind<T>, data: T) =>
  JSON.stringify({ v: versionOf(kind), data });

type Unsealed<T> = { value: T; wasMigrated: boolean } | 'damaged' | 'newer';

export function unseal<T>(kind: RecordKind<T>, text: string): Unsealed<T> {
  try {
    const { v, data } = JSON.parse(text);
    if (!Number.isInteger(v) || v < 1) return 'damaged';
    if (v > versionOf(kind)) return 'newer';
    const due = kind.migrations?.slice(v - 1) ?? [];
    const upgraded = due.reduce((old, upgrade) => upgrade(old), data);
    return { value: kind.schema.parse(upgraded), wasMigrated: due.length > 0 };
  } catch {
    return 'damaged';
  }
}
