import {z} from 'zod';

const TWELVE_HOUR_TIME = /^(0?[1-9]|1[0-2])(?:[:.]([0-5]\d)(?::00)?)? ?([ap])\.? ?m\.?$/i;
/** "19.30" is excluded, because a spreadsheet stores it as a number and it can also mean decimal hours. */
const TWENTY_FOUR_HOUR_TIME = /^([01]?\d|2[0-3])[:h]([0-5]\d)(?::00(?:\.0+)?)?$/i;

const formatTime = (hour: number, minuteText = '00') => `${String(hour).padStart(2, '0')}:${minuteText}`;

/** Returns a predicate that tests whether an hour with no AM or PM could be a 12-hour time, given the column's times. */
function createAmbiguityPredicate(columnValues: readonly string[]): (hourText: string) => boolean {
  const twelveHourCount = columnValues.filter(value => TWELVE_HOUR_TIME.test(value)).length;
  const isMostly12Hour = twelveHourCount > columnValues.length / 2;
  const isOnly24Hour = twelveHourCount === 0 && columnValues.some(value => Number.parseInt(value, 10) > 12);

  return hourText => {
    const hour = Number(hourText);
    if (hour === 0 || hour > 12) {
      return false;
    }
    return hourText.length === 1 ? !isOnly24Hour : isMostly12Hour;
  };
}

/** Returns a schema that converts a time to HH:mm. columnValues holds every time in the file. */
export function createStartTimeSchema(columnValues: readonly string[]) {
  const isAmbiguous = createAmbiguityPredicate(columnValues);

  return z.string().transform((text, context) => {
    const [, clockHourText, clockMinuteText, period] = TWELVE_HOUR_TIME.exec(text) ?? [];
    if (period) {
      return formatTime((Number(clockHourText) % 12) + (period.toLowerCase() === 'p' ? 12 : 0), clockMinuteText);
    }

    const [, hourText, minuteText] = TWENTY_FOUR_HOUR_TIME.exec(text) ?? [];
    if (!hourText) {
      context.addIssue('expected one time, such as 19:30 or 7:30 PM');
      return z.NEVER;
    }
    if (isAmbiguous(hourText)) {
      context.addIssue('ambiguous time, because the other rows do not establish a 24-hour clock; add AM or PM');
      return z.NEVER;
    }
    return formatTime(Number(hourText), minuteText);
  });
}
