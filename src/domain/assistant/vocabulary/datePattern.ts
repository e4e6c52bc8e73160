import {MONTH_NAMES} from './datePhrases';

/** "may" is also Filipino for "there is", so it is a month only in MAY_FORMS. */
const MONTH = `(?:${MONTH_NAMES.flat()
  .filter(name => name !== 'may')
  .join('|')})`;

const NO_MINUTES = '\\b(?![:.]\\d)';
const NO_AM_OR_PM = '(?! ?[ap]\\.?m\\b)';
const NO_PERIOD = '(?! n(?:an)?g (?:umaga|tanghali|hapon|gabi|madaling))';
const NO_COUNTED_NOUN =
  '(?! (?:k?m|mi|miles?|min\\w*|years?|ave\\w*|st|street|floor|one|eleven|11|na|lo[ck]al\\w*|chapels?|kapilya)\\b)';
const NO_FILIPINO_CONTINUATION = '(?! ?-| (?:ba|bang|po|pa|ng|din|rin|kaya|to|o.?clock|(?:pag)?samba|ws)\\b)';
const AT_PHRASE_END = '(?= *(?:$|[,.?!]|(?:at|in|near|around|after|before|please|sa|ng|po|ba)\\b))';

const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';
/** Too large for an hour of the 12-hour clock. */
const LATE_DAY = '(?:1[3-9]|2\\d|3[01])';
const DAY = `(?:${LATE_DAY}|(?:1[0-2]|0?[1-9])${NO_AM_OR_PM})${ORDINAL_SUFFIX}?${NO_MINUTES}`;
const YEAR = ',? 20[2-9]\\d\\b';

/** "2027-01-17", "1/17/27", "17.01.2027", "1/17" and "on 1-17", but not "24/7" or the store "7/11". */
const NUMERIC_FORMS = [
  ...['/', '-', '\\.'].map(separator => `\\d{1,4}${separator}\\d\\d?${separator}\\d{1,4}\\b${NO_AM_OR_PM}`),
  `(?!24/7\\b|7/11\\b)\\d\\d?/${DAY}${NO_PERIOD}`,
  `on \\d\\d?-${DAY}`,
];

/** "Jan 17", "17th of January" and "ika-17 ng Enero". */
const MONTH_FORMS = [
  `${MONTH}[. -]*(?:the )?${DAY}`,
  `(?:ika[- ]?|a-)?${DAY}[ -](?:of |ng )?${MONTH}\\b(?!\\.? ${DAY})`,
];

/** "sa May 5", "May 17", "May 5", "5th of May" and "17 May", but not "may 7 ba" or "alas 7 may samba". */
const MAY_FORMS = [
  `sa may (?!7.?(?:11|eleven))${DAY}${NO_COUNTED_NOUN}`,
  `may ${LATE_DAY}${ORDINAL_SUFFIX}?${NO_MINUTES}${NO_COUNTED_NOUN}`,
  `may ${DAY}${NO_COUNTED_NOUN}${NO_FILIPINO_CONTINUATION}`,
  `${DAY} (?:of|ng) may\\b`,
  `${DAY} may(?= *$| *[,.]|${YEAR})`,
];

/** "the 2nd", "17th", "sa 17" and "ika-17", but not "the 2nd service", "5th Avenue" or "ika-7 ng gabi". */
const DAY_FORMS = [
  `(?:the|on|sa) (?:1st|2nd|3rd)${AT_PHRASE_END}`,
  `(?:[4-9]|\\d\\d)${ORDINAL_SUFFIX}\\b${NO_COUNTED_NOUN}`,
  `(?:on the|on|sa) ${LATE_DAY}${NO_MINUTES}${AT_PHRASE_END}`,
  `(?:ika[- ]?|a-|petsa )(?:${LATE_DAY}${NO_MINUTES}|${DAY}${NO_PERIOD})${NO_COUNTED_NOUN}`,
];

const NOT_IN_CLOCK_TIME = '(?<!\\d[:.]|alas[- ])';
const DATE = [...NUMERIC_FORMS, ...MONTH_FORMS, ...MAY_FORMS, ...DAY_FORMS].join('|');
const FURTHER_DAY = ` ?(?:[-–&/]|to|or|and|o|hanggang) ?${DAY}`;

/** Matches a date that has digits. Its only group captures a further day, as in "Jan 16 or 17". */
export const DATE_PATTERN = new RegExp(`\\b${NOT_IN_CLOCK_TIME}(?:${DATE})(${FURTHER_DAY})?(?:${YEAR})?`, 'gi');
