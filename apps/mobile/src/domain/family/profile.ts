import { type AgeLayer, ageLayers } from '@fanoos/catalog';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod/mini';
import { defineRecord } from '@/storage/record-kind';

export const MAX_PROFILES = 8;
export const AGES = { min: 3, max: 10 };
export const LIMIT_MINUTES = { min: 10, max: 240 };
const MAX_NAME_LENGTH = 20;
const FIRST_READER_AGE = 7;

export const avatars = [
  'cat',
  'rabbit',
  'owl',
  'camel',
  'whale',
  'lamb',
  'turtle',
  'fox',
  'elephant',
  'bee',
  'moon',
  'star',
] as const;

/** Anything but white space and the invisible marks that keyboards and pasting leave behind. */
const VISIBLE = /[^\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

/** What a parent fills in. The form and the stored record share these rules. */
export const profileFieldsSchema = z.object({
  name: z.string().check(
    z.trim(),
    z.regex(VISIBLE, 'Enter a name'),
    z.refine(
      (name) => countGraphemes(name) <= MAX_NAME_LENGTH,
      `Use ${MAX_NAME_LENGTH} characters or fewer`,
    ),
  ),
  avatar: z.enum(avatars),
  age: z.int().check(z.gte(AGES.min), z.lte(AGES.max)),
  /** Null follows the age. */
  layer: z.nullable(z.enum(ageLayers)),
  bedtime: z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
  dailyLimitMin: z.nullable(z.int().check(z.gte(LIMIT_MINUTES.min), z.lte(LIMIT_MINUTES.max))),
});

export const profileSchema = z.extend(profileFieldsSchema, {
  id: z.string(),
  createdAt: z.number(),
});

export type AvatarName = (typeof avatars)[number];
export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type Profile = z.infer<typeof profileSchema>;

export function layerOf({ age, layer }: Pick<Profile, 'age' | 'layer'>): AgeLayer {
  return layer ?? (age < FIRST_READER_AGE ? 'little' : 'reader');
}

export const profileRecord = defineRecord({
  key: 'profile/',
  owner: 'family',
  schema: profileSchema,
  // The child keeps their card and their history, under the tightest limit until a parent looks.
  ifLost: (id): Profile => ({
    id,
    name: 'Child',
    avatar: 'moon',
    age: AGES.min,
    layer: null,
    bedtime: '19:00',
    dailyLimitMin: LIMIT_MINUTES.min,
    createdAt: 0,
  }),
});
