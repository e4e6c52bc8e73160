import fc from 'fast-check';
import moment from 'moment-timezone';
import {scheduleArbitrary} from '../../../test/fixtures/arbitraries';
import {createLocale, createSchedule, timezoneRules} from '../../../test/fixtures/datasetFixtures';
import {MS_PER_DAY} from '../time/timeUnits';
import {findNextService} from './findNextService';

const FIRST_MS = Date.UTC(2026, 1, 1);
const LAST_MS = Date.UTC(2036, 11, 1);

function findNextStartWithMoment({schedules, timezone}, nowMs: number) {
  const currentDate = moment.utc(moment.tz(nowMs, timezone).format('YYYY-MM-DD'));
  const dates = [-1, 0, 1, 2, 3, 4, 5, 6, 7].map(dayOffset => currentDate.clone().add(dayOffset, 'days'));
  const startsMs = schedules.flatMap(({dayOfWeek, startTime}) =>
    dates
      .filter(date => date.day() === dayOfWeek)
      .map(date => moment.tz(`${date.format('YYYY-MM-DD')}T${startTime}`, timezone).valueOf()),
  );
  return Math.min(...startsMs.filter(startMs => startMs > nowMs));
}

function expectAgreementWithMoment(locale, nowMs: number) {
  expect(findNextService(locale, nowMs, timezoneRules)?.startMs).toBe(findNextStartWithMoment(locale, nowMs));
}

describe('findNextService, compared with moment-timezone', () => {
  const schedulesArbitrary = fc.array(
    scheduleArbitrary.map(schedule => ({...schedule, audience: 'general'})),
    {minLength: 1, maxLength: 3},
  );

  it('agrees in every zone at random instants', () => {
    moment.tz.names().forEach((timezone, zoneIndex) => {
      const property = fc.property(schedulesArbitrary, fc.integer({min: FIRST_MS, max: LAST_MS}), (schedules, nowMs) =>
        expectAgreementWithMoment(createLocale({timezone, schedules}), nowMs),
      );
      fc.assert(property, {seed: zoneIndex, numRuns: 20});
    });
  });

  it('agrees in every zone for services that start in or beside a clock change', () => {
    const zonesWithTransitions = [...timezoneRules].filter(([, {transitions}]) => transitions.length > 0);

    zonesWithTransitions.forEach(([timezone, {transitions}], zoneIndex) => {
      const property = fc.property(
        fc.constantFrom(...transitions.map(([transitionMs]) => transitionMs)),
        fc.integer({min: -120, max: 120}),
        fc.integer({min: -MS_PER_DAY, max: MS_PER_DAY / 8}),
        (transitionMs, startOffsetMin, nowOffsetMs) => {
          const previousOffsetMin = moment.tz(transitionMs - 1, timezone).utcOffset();
          const start = moment.utc(transitionMs).add(previousOffsetMin + startOffsetMin, 'minutes');
          const schedules = [createSchedule({dayOfWeek: start.day(), startTime: start.format('HH:mm')})];
          expectAgreementWithMoment(createLocale({timezone, schedules}), transitionMs + nowOffsetMs);
        },
      );
      fc.assert(property, {seed: zoneIndex, numRuns: 40});
    });
  });
});
