import {createLocale, createTimeContext} from '../../../test/fixtures/datasetFixtures';
import {createVisit} from './visitRules';

/** January 10 in Tokyo and January 9 in Los Angeles. */
const NOW = '2027-01-10T02:00Z';

describe.each([
  ['Asia/Tokyo', 'America/Los_Angeles'],
  ['America/Los_Angeles', 'Asia/Tokyo'],
])('createVisit for a locale in %s and a phone in %s', (timezone, deviceTimezone) => {
  const createVisitOn = (date: string) =>
    createVisit(createLocale({timezone}), date, '', createTimeContext(NOW, {deviceTimezone}));

  it('accepts the later of the two current dates', () => {
    expect(createVisitOn('2027-01-10')?.visitedOn).toBe('2027-01-10');
  });

  it('rejects the day after it', () => {
    expect(createVisitOn('2027-01-11')).toBeUndefined();
  });
});
