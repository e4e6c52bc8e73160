import {timezoneRules} from '../../../test/fixtures/datasetFixtures';
import {parseEpochDay, parseMinuteOfDay} from './localTime';
import {getTimestampMs, getUtcOffsetMin} from './timezoneRules';

function resolveLosAngelesTime(date: string, time: string) {
  const localTime = {epochDay: parseEpochDay(date), minuteOfDay: parseMinuteOfDay(time)};
  return new Date(getTimestampMs(localTime, 'America/Los_Angeles', timezoneRules)).toISOString();
}

describe('getTimestampMs', () => {
  it('moves a skipped time forward', () => {
    expect(resolveLosAngelesTime('2027-03-14', '02:30')).toBe('2027-03-14T10:30:00.000Z');
  });

  it('takes the earlier instant of a repeated time', () => {
    expect(resolveLosAngelesTime('2027-11-07', '01:30')).toBe('2027-11-07T08:30:00.000Z');
  });
});

describe('getUtcOffsetMin', () => {
  it('accepts an alias', () => {
    expect(getUtcOffsetMin(Date.UTC(2027, 0, 1), 'Asia/Calcutta', timezoneRules)).toBe(330);
  });

  it('throws for a zone with no table', () => {
    expect(() => getUtcOffsetMin(0, 'Mars/Olympus', timezoneRules)).toThrow(
      'No offset table for timezone "Mars/Olympus"',
    );
  });
});
