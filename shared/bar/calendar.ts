import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { memoByValue } from './memo';

/** A day as records store it, "2027-06-12", in the phone's own time zone. */
export const dayOf = (date: Date) => lightFormat(date, 'yyyy-MM-dd');

export const dateOf = (day: string): Date => parseISO(day);

const longDates = memoByValue(
  (tag: string) =>
    new Intl.DateTimeFormat(tag, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
);

/** "12 June 2027". */
export const writtenDate = (date: Date, tag: string) =>
  longDates(tag).format(date);
