import { MEGABYTE, SECOND } from './numbers';

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "1:52" */
export function clockText(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / SECOND));
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

export const lengthText = (seconds: number) => `${Math.max(1, Math.round(seconds / 60))} min`;

export const percentText = (fraction: number) => `${Math.round(fraction * 100)}%`;

export function sizeText(bytes: number): string {
  const megabytes = bytes / MEGABYTE;
  return `${megabytes.toFixed(bytes > 0 && megabytes < 10 ? 1 : 0)} MB`;
}

/** "4 min · Finished", from whichever parts apply. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Keeps a right-to-left name from reordering the English around it. */
export const isolated = (name: string) =>
  /[\u0590-\u08ff]/.test(name) ? `\u200e\u2068${name}\u2069` : name;
