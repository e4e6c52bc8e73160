import type {StatedDate} from '../AssistantQuery';

/** English and Filipino names and abbreviations, from January. */
export const MONTH_NAMES: readonly (readonly string[])[] = [
  ['january', 'enero', 'jan'],
  ['february', 'pebrero', 'febrero', 'feb', 'peb'],
  ['march', 'marso', 'mar'],
  ['april', 'abril', 'apr'],
  ['mayo', 'may'],
  ['june', 'hunyo', 'jun'],
  ['july', 'hulyo', 'jul'],
  ['august', 'agosto', 'aug'],
  ['september', 'setyembre', 'septyembre', 'sept', 'sep'],
  ['october', 'oktubre', 'oct', 'okt'],
  ['november', 'nobyembre', 'nov', 'nob'],
  ['december', 'disyembre', 'dec'],
];

/** Replaces a date in digits, so that its numbers are not read as clock times. */
export const DATE_PLACEHOLDER = 'calendar date';

/** Dates without digits. */
export const DATE_PHRASES: readonly {date: StatedDate; phrases: string}[] = [
  {date: {kind: 'day', month: 12, dayOfMonth: 24}, phrases: 'christmas eve, xmas eve, bisperas ng pasko'},
  {date: {kind: 'day', month: 12, dayOfMonth: 25}, phrases: 'christmas, xmas, pasko'},
  {date: {kind: 'day', month: 12, dayOfMonth: 31}, phrases: 'new years eve, bisperas ng bagong taon'},
  {date: {kind: 'day', month: 1, dayOfMonth: 1}, phrases: 'new year, new years, bagong taon'},
  {
    date: {kind: 'nextWeek'},
    phrases: `
      next week, next weeks, next wk, nxt week, nxt wk, nextweek, susunod na linggo, sunod na linggo,
      susunod na week`,
  },
  {
    date: {kind: 'unspecific'},
    phrases: `
      ${DATE_PLACEHOLDER}, january, february, march, april, in may, of may, june, july, august, september, october,
      november, december, in jan, of jan, feb, apr, aug, sept, oct, nov, dec, enero, pebrero, marso, abril, mayo,
      hunyo, hulyo, agosto, setyembre, oktubre, nobyembre, disyembre, next month, next year, following week,
      week after, after next, next next, of the month, of this month, susunod na buwan, susunod na taon, ng buwan,
      easter, good friday, holy week, holy thursday, maundy thursday, black saturday, palm sunday, semana santa,
      mahal na araw, huwebes santo, biyernes santo, valentines, undas, all saints day, mothers day, fathers day,
      the fourth, the fifth, the sixth, the seventh, the eighth, the ninth, the tenth, eleventh, twelfth, thirteenth,
      fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth, the twenty, thirtieth,
      sa kinse, a kinse, akinse`,
  },
];

/** A date after one of these is in the past, so it is not the date of the service: "I moved last June". */
export const PAST_DATE_MARKERS = ['last', 'since', 'noong', 'nung', 'nakaraan'];
