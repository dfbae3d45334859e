import { join, resolve } from 'node:path';
import { z } from 'zod';

export interface Settings {
  /** 0 takes any free port. */
  port: number;
  /** Undefined listens on every interface, so that a phone on the same network gets through. */
  listenAddress: string | undefined;
  /** How long a connection may move no byte before it is closed. */
  stallSeconds: number;
  withDrafts: boolean;
  dataDir: string;
  contentDir: string;
  migrationsDir: string;
}

function setting<Schema extends z.ZodType<unknown, string>>(schema: Schema) {
  const unsetWhenBlank = (value: string | undefined) => value?.trim() || undefined;
  return z.preprocess(unsetWhenBlank, schema.optional()).optional();
}

function wholeNumber(least: number, most: number) {
  const fits = (text: string) =>
    /^\d+$/.test(text) && Number(text) >= least && Number(text) <= most;
  return z.string().refine(fits, `a number from ${least} to ${most}`).transform(Number);
}

const environmentSchema = z.object({
  PORT: setting(wholeNumber(0, 65535)),
  STALL_SECONDS: setting(wholeNumber(1, 3600)),
  LISTEN_ADDRESS: setting(z.union([z.ipv4(), z.ipv6()], 'an IP address, such as 127.0.0.1')),
  DATA_DIR: setting(z.string()),
  CONTENT_DIR: setting(z.string()),
});

export function readSettings(env: Record<string, string | undefined>, repoRoot: string): Settings {
  const { data, error } = environmentSchema.safeParse(env);
  if (error) {
    const complaints = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} must be ${message}, but is "${env[name]}".`;
    });
    throw new Error(complaints.join('\n'));
  }
  return {
    port: data.PORT ?? 8787,
    listenAddress: data.LISTEN_ADDRESS,
    stallSeconds: data.STALL_SECONDS ?? 30,
    withDrafts: false,
    dataDir: resolve(data.DATA_DIR ?? join(repoRoot, '.data')),
    contentDir: resolve(data.CONTENT_DIR ?? join(repoRoot, 'content')),
    migrationsDir: join(repoRoot, 'apps/api/migrations'),
  };
}

/** A preview has a data folder of its own, so that no draft can reach a real release. */
export function forDrafts(settings: Settings): Settings {
  return { ...settings, withDrafts: true, dataDir: join(settings.dataDir, 'drafts') };
}
