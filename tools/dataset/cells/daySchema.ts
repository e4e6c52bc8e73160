import {SCHEDULE_LABELS} from '../../../src/domain/schedule/scheduleLabels';
import {createLabelSchema} from './createLabelSchema';

const {en, fil} = SCHEDULE_LABELS;
const dayEntries = [en.weekdays, en.shortWeekdays, fil.weekdays].flatMap(names =>
  names.map((name, dayOfWeek) => [name, dayOfWeek] as const),
);

/** Converts a day name to 0 (Sunday) through 6. Numbers are rejected, because 1 can mean Sunday or Monday. */
export const daySchema = createLabelSchema<number>(
  {...Object.fromEntries(dayEntries), Tues: 2, Weds: 3, Thur: 4, Thurs: 4},
  'expected one day name, such as Sun or Sunday',
);
