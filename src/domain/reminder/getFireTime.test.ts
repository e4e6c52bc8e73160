import {createLocale, createSchedule, timezoneRules} from '../../../test/fixtures/datasetFixtures';
import {getFireTime} from './getFireTime';

function getSundayFireTime(timezone: string, startTime: string, leadMinutes: number, now: string) {
  const target = {locale: createLocale({timezone}), schedule: createSchedule({dayOfWeek: 0, startTime})};
  return getFireTime(target, leadMinutes, Date.parse(now), timezoneRules);
}

describe('getFireTime', () => {
  it.each([
    ['2027-03-06T00:00Z', '2027-03-07T17:30Z'],
    ['2027-03-08T00:00Z', '2027-03-14T16:30Z'],
  ])('follows the Los Angeles clock: at %s it next fires at %s', (now, expectedInstant) => {
    expect(getSundayFireTime('America/Los_Angeles', '10:00', 30, now).firstFireMs).toBe(Date.parse(expectedInstant));
  });

  it('moves to the previous day when the lead time crosses midnight', () => {
    expect(getSundayFireTime('Asia/Manila', '01:00', 120, '2027-01-08T00:00Z')).toMatchObject({
      dayOfWeek: 6,
      minuteOfDay: 23 * 60,
      firstFireMs: Date.parse('2027-01-09T23:00+08:00'),
    });
  });

  it('waits for next week once the fire time has passed, although the service has not started', () => {
    const {firstFireMs} = getSundayFireTime('Asia/Manila', '10:00', 30, '2027-01-10T09:45+08:00');

    expect(firstFireMs).toBe(Date.parse('2027-01-17T09:30+08:00'));
  });
});
