import moment from 'moment-timezone';
import {createLabelSchema} from './createLabelSchema';

/** EST and Etc/GMT+8 are excluded: they ignore daylight saving time, and the sign of an Etc zone is inverted. */
const geographicZones = moment.tz.names().filter(name => name.includes('/') && !name.startsWith('Etc/'));

export const timezoneSchema = createLabelSchema(
  Object.fromEntries(geographicZones.map(name => [name, name])),
  'expected a geographic IANA zone, such as Asia/Manila',
);
