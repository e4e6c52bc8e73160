import {createTimeContext} from '../../../test/fixtures/datasetFixtures';
import {describeOccurrence} from './describeOccurrence';

function describeStart(start: string, now: string, {timezone = 'Asia/Manila', ...contextOverrides} = {}) {
  return describeOccurrence({startMs: Date.parse(start), timezone}, createTimeContext(now, contextOverrides));
}

describe('describeOccurrence', () => {
  it('gives both weekdays, and no "Today", when the phone is on another date', () => {
    const zones = {timezone: 'Asia/Tokyo', deviceTimezone: 'America/Los_Angeles'};

    expect(describeStart('2027-01-10T15:00+09:00', '2027-01-10T02:00Z', zones)).toEqual({
      day: 'Sun',
      time: '3:00 PM',
      deviceTime: '(Sat 10:00 PM your time)',
      countdown: 'in 4 h',
    });
  });

  it('omits the phone’s weekday when it is the locale’s', () => {
    const text = describeStart('2027-01-10T15:00+09:00', '2027-01-10T02:00Z', {timezone: 'Asia/Tokyo'});

    expect(text).toMatchObject({day: 'Today', deviceTime: '(2:00 PM your time)'});
  });

  it('omits the phone’s time when another zone has the same offset', () => {
    const text = describeStart('2027-01-10T15:00+08:00', '2027-01-10T02:00Z', {timezone: 'Asia/Hong_Kong'});

    expect(text.deviceTime).toBeUndefined();
  });

  it('uses only the locale’s weekday and time when the phone’s zone is unknown', () => {
    const text = describeStart('2027-01-10T15:00+08:00', '2027-01-10T02:00Z', {deviceTimezone: undefined});

    expect(text).toMatchObject({day: 'Sun', time: '3:00 PM', deviceTime: undefined});
  });

  it('writes "Tomorrow" for the next calendar day', () => {
    expect(describeStart('2027-01-10T00:30+08:00', '2027-01-09T23:50+08:00').day).toBe('Tomorrow');
  });

  it('adds the date to a service on the same weekday next week', () => {
    expect(describeStart('2027-01-17T06:00+08:00', '2027-01-10T09:00+08:00').day).toBe('Sun, Jan 17');
  });

  it.each([
    ['2027-01-10T09:59:30+08:00', 'in 1 min'],
    ['2027-01-10T07:30+08:00', 'in 2 h 30 min'],
    ['2027-01-09T08:40+08:00', 'in 25 h'],
    ['2027-01-07T23:00+08:00', 'in 3 days'],
  ])('at %s counts down "%s"', (now, expectedCountdown) => {
    expect(describeStart('2027-01-10T10:00+08:00', now).countdown).toBe(expectedCountdown);
  });

  it.each([
    ['00:05', false, '12:05 AM'],
    ['12:00', false, '12:00 PM'],
    ['05:45', true, '05:45'],
    ['19:30', true, '19:30'],
  ])('writes %s with uses24HourClock %s as "%s"', (time, uses24HourClock, expectedTime) => {
    expect(describeStart(`2027-01-10T${time}+08:00`, '2027-01-08T00:00Z', {uses24HourClock}).time).toBe(expectedTime);
  });
});
