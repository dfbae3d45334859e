import { bedtimeText, MORNING_MINUTE, timeAt } from '@/domain/family/bedtime';
import {
  AGES,
  avatars,
  LIMIT_MINUTES,
  type Profile,
  type ProfileFields,
} from '@/domain/family/profile';
import { range } from '@/lib/numbers';

const NOON = 12 * 60;
const BEDTIME_STEP = 15;

export const ageOptions = range(AGES.min, AGES.max).map((value) => ({
  value,
  label: String(value),
}));

export const layerOptions = [
  { value: null, label: 'By age' },
  { value: 'little', label: 'Little' },
  { value: 'reader', label: 'Reader' },
] as const;

export const layerNotes = {
  little: 'Little: big pictures, and shorter, slower stories. No reading needed.',
  reader: 'Reader: longer stories in chapters, with the words to read along.',
};

export const bedtimeOptions = (uses24Hours: boolean) =>
  range(NOON, 2 * NOON + MORNING_MINUTE - 1, BEDTIME_STEP)
    .map(timeAt)
    .map((value) => ({ value, label: bedtimeText(value, uses24Hours) }));

export const limitOptions = [
  { value: null, label: 'No limit' },
  ...range(LIMIT_MINUTES.min, LIMIT_MINUTES.max, 5).map((value) => ({
    value,
    label: `${value} min`,
  })),
];

/** A child who can't read finds their card by its picture, so each starts with their own. */
export const blankProfile = (siblings: Profile[]): ProfileFields => ({
  name: '',
  avatar: avatars.find((name) => !siblings.some(({ avatar }) => avatar === name)) ?? avatars[0],
  age: 5,
  layer: null,
  bedtime: '19:30',
  dailyLimitMin: null,
});
