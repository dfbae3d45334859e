import * as z from 'zod/mini';

const textSizes = ['small', 'medium', 'large'] as const;

const volume = z.number().check(z.gte(0), z.lte(1));

/** What a child has chosen for themselves. */
export const preferencesSchema = z.object({
  /** Null follows the layer. */
  readAlong: z.nullable(z.boolean()),
  textSize: z.enum(textSizes),
  /** The soundscape under stories. */
  layerId: z.nullable(z.string()),
  layerVolume: volume,
  /** The soundscape last chosen, under a story or by itself. */
  soundscapeId: z.nullable(z.string()),
  soundscapeVolume: volume,
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type TextSize = Preferences['textSize'];

export const defaultPreferences: Preferences = {
  readAlong: null,
  textSize: 'medium',
  layerId: null,
  layerVolume: 0.4,
  soundscapeId: null,
  soundscapeVolume: 0.8,
};
