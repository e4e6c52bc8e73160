import {WEEKEND_DAYS} from '../../schedule/weeklyOrder';
import type {DayConstraint, DayPeriod, TimeRelation} from '../AssistantQuery';

/** Stands for every sign language of the dataset. */
const ANY_SIGN_LANGUAGE = 'Sign';
/** Languages that the directory lists under several labels. */
export const LANGUAGE_LABELS: ReadonlyMap<string, string[]> = new Map([
  [ANY_SIGN_LANGUAGE, ['Filipino Sign', 'English Sign']],
  ['Visayan', ['Visayan', 'Cebuano']],
]);

export const SUNDAY = 0;
export const MIDWEEK_DAYS = [1, 2, 3, 4, 5];

/** By dataset label. Includes languages that may have no service, so that the reply can say so. */
export const LANGUAGE_PHRASES: Readonly<Record<string, string>> = {
  English: `english, ingles, inggles, inglis, eng, engl`,
  Filipino: `filipino, tagalog, pilipino, fil, tag`,
  Cebuano: `cebuano, sebuano, sebwano, sugbuanon`,
  Visayan: `visayan, bisaya, binisaya, visaya`,
  Ilocano: `ilocano, ilokano, iloko, iloco`,
  Hiligaynon: `hiligaynon, ilonggo, ilongo`,
  Spanish: `spanish, espanyol, espanol, kastila`,
  Italian: `italian, italyano, italiano`,
  Japanese: `japanese, nihongo, niponggo, hapones, wikang hapon, salitang hapon`,
  Korean: `korean, koreano, hangul`,
  Portuguese: `portuguese, portuges, portugues`,
  French: `french, pranses, francais`,
  German: `german, aleman, deutsch`,
  [ANY_SIGN_LANGUAGE]: `
    sign, sign language, sign lang, signed, signing, deaf, hearing impaired, hard of hearing, bingi, pipi, senyas,
    pasenyas, wikang pasenyas, csd, hindi nakakarinig, di nakakarinig`,
  'English Sign': `asl, english sign, english sign language, american sign language`,
  'Filipino Sign': `fsl, filipino sign, filipino sign language, tagalog sign, tagalog sign language`,
  Arabic: `arabic, arabo`,
  Bicolano: `bicolano, bikolano`,
  Chavacano: `chavacano, chabacano`,
  Chinese: `chinese, mandarin, cantonese, intsik, tsino`,
  Dutch: `dutch`,
  Greek: `greek`,
  Hindi: `in hindi, hindi language, hindi service`,
  Kapampangan: `kapampangan, pampango`,
  Malay: `bahasa, indonesian`,
  Russian: `russian, ruso`,
  Swahili: `swahili`,
  Thai: `thai`,
  Vietnamese: `vietnamese`,
  Waray: `waray`,
};

export const DAY_PHRASES: readonly {day: DayConstraint; period?: DayPeriod; phrases: string}[] = [
  {
    day: {kind: 'relative', dayOffsets: [0]},
    phrases: `
      today, todays, 2day, tdy, later, l8r, ngayon, ngayong, ngaun, ngyn, ngaung, ngaon, ngayong araw, araw na ito,
      mamaya, mamayang, mmya, mmyang, mya, maya maya, this day`,
  },
  {
    day: {kind: 'relative', dayOffsets: [0]},
    period: 'evening',
    phrases: `tonight, tonights, tonite, 2nite, 2nyt, tonyt, 2night, this evening`,
  },
  {day: {kind: 'relative', dayOffsets: [0]}, period: 'morning', phrases: 'this morning'},
  {day: {kind: 'relative', dayOffsets: [0]}, period: 'afternoon', phrases: 'this afternoon'},
  {
    day: {kind: 'relative', dayOffsets: [1]},
    phrases: `
      tomorrow, tomorrows, tmrw, tmr, tmw, tom, tomo, tomoro, 2moro, 2morrow, 2mrw, bukas, bkas, bks, kinabukasan,
      next day`,
  },
  {day: {kind: 'relative', dayOffsets: [2]}, phrases: 'day after tomorrow, makalawa, samakalawa'},
  {day: {kind: 'weekly', daysOfWeek: [0]}, phrases: 'sunday, sun, linggo, lingo, lnggo'},
  {day: {kind: 'weekly', daysOfWeek: [1]}, phrases: 'monday, mon, lunes'},
  {day: {kind: 'weekly', daysOfWeek: [2]}, phrases: 'tuesday, tue, tues, martes'},
  {
    day: {kind: 'weekly', daysOfWeek: [3]},
    phrases: 'wednesday, wed, weds, wensday, miyerkules, miyerkoles, myerkules, myerkoles, mierkoles, merkules',
  },
  {day: {kind: 'weekly', daysOfWeek: [4]}, phrases: 'thursday, thu, thur, thurs, huwebes, hwebes, webes, huebes'},
  {day: {kind: 'weekly', daysOfWeek: [5]}, phrases: 'friday, fri, biyernes, byernes'},
  {day: {kind: 'weekly', daysOfWeek: [6]}, phrases: 'saturday, sat, sabado, sab'},
  {
    day: {kind: 'weekly', daysOfWeek: WEEKEND_DAYS},
    phrases: 'weekend, wknd, wkend, katapusan ng linggo, dulo ng linggo',
  },
  {
    day: {kind: 'weekly', daysOfWeek: MIDWEEK_DAYS},
    phrases: 'midweek, midwk, weekday, during the week, middle of the week, gitna ng linggo, kalagitnaan ng linggo',
  },
  {day: {kind: 'weekly', daysOfWeek: MIDWEEK_DAYS}, period: 'evening', phrases: 'weeknight'},
];

export const PERIOD_PHRASES: Readonly<Record<DayPeriod, string>> = {
  dawn: `
    dawn, early morning, early, early in the morning, sunrise, madaling araw, maaga, maagang, maagang umaga,
    before work, bago pumasok`,
  morning: `
    morning, morn, umaga, umga, am, before noon, before lunch, bago magtanghali, bago mag tanghali, pang umaga`,
  noon: `noon, noontime, midday, lunchtime, lunch time, tanghali, nn`,
  afternoon: `afternoon, aftrnoon, hapon, hpon, pm, after lunch, pagkatapos ng tanghalian, early afternoon`,
  evening: `
    evening, eve, night, nite, nighttime, gabi, gbi, panggabi, after work, after office, after office hours,
    after dinner, early evening, pagkatapos ng trabaho, pagkatapos ng work, after ng work, after ng trabaho`,
};

export const RELATION_PHRASES: Readonly<Record<Exclude<TimeRelation, 'at'>, string>> = {
  around: `about, approximately, roughly, bandang, mga`,
  after: `
    after, aftr, past, later than, beyond, pagkatapos, pagtapos, matapos, makalipas, pagkalipas, paglipas, lampas,
    lagpas, paglampas, paglagpas, pasado`,
  from: `
    onwards, onward, or later, and later, or after, and up, pataas, mula, no earlier than, not before,
    not earlier than`,
  before: `before, b4, bfr, earlier than, prior to, bago, bago mag, mas maaga sa`,
  until: `until, till, til, by, or earlier, or before, hanggang, hangang, pababa, no later than, not later than`,
};

/** Number words from 1 to 12, in order. Filipino clock times use the Spanish numbers. */
export const HOUR_PHRASES: readonly string[] = [
  'one, una',
  'two, dos',
  'three, tres',
  'four, kuwatro, kwatro, cuatro, quatro',
  'five, singko, sinko, cinco',
  'six, sais, says, seis',
  'seven, siyete, syete, siete, shete',
  'eight, otso, ocho',
  'nine, nuwebe, nwebe, nueve, nuebe',
  'ten, diyes, dyes, dies, diez, dyis, jis',
  'eleven, onse',
  'twelve, dose, doce',
];
