import { getCalendars } from 'expo-localization';

export interface Locale {
  uses24Hours(): boolean;
}

export const deviceLocale: Locale = {
  // A phone has a switch for it, which `Intl` doesn't see on Android. A browser has only a language.
  uses24Hours: () =>
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
};
