import * as z from 'zod/mini';
import { defineRecord, migration } from '@/storage/record-kind';

const textSizes = ['small', 'medium', 'large'] as const;

const volume = z.number().check(z.gte(0), z.lte(1));

const preferencesSchema = z.object({
  /** Null follows the layer. */
  readAlong: z.nullable(z.boolean()),
  textSize: z.enum(textSizes),
  /** The soundscape under stories. */
  ambienceId: z.nullable(z.string()),
  ambienceVolume: volume,
  /** The soundscape last chosen, under a story or by itself. */
  soundscapeId: z.nullable(z.string()),
  soundscapeVolume: volume,
});

/** What a child has chosen for themselves. */
export const preferencesRecord = defineRecord({
  key: 'preferences',
  owner: 'child',
  schema: preferencesSchema,
  migrations: [
    migration(z.looseObject({}), ({ layerId, layerVolume, ...others }) => ({
      ...others,
      ambienceId: layerId,
      ambienceVolume: layerVolume,
    })),
  ],
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type TextSize = Preferences['textSize'];

export const defaultPreferences: Preferences = {
  readAlong: null,
  textSize: 'medium',
  ambienceId: null,
  ambienceVolume: 0.4,
  soundscapeId: null,
  soundscapeVolume: 0.8,
};
