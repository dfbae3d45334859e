import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { range } from './numbers';

/** A local calendar day, "2027-01-04". Days sort as text. A week is named by its Monday. */
export type Day = string;

export const dayOf = (time: number | Date): Day => lightFormat(time, 'yyyy-MM-dd');

export const isDay = (text: string) => isValid(parseISO(text));

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(parseISO(day), days));

export const weekOf = (day: Day): Day => dayOf(startOfISOWeek(parseISO(day)));

export const daysOfWeek = (week: Day): Day[] => range(0, 6).map((days) => shiftDay(week, days));
