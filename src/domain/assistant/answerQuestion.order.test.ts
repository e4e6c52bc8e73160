import {
  createDirectory,
  createLocale,
  createSchedule,
  createTimeContext,
  moveNorth,
  QUEZON_CITY,
} from '../../../test/fixtures/datasetFixtures';
import {answerQuestion} from './answerQuestion';

const createLocaleAt = (distanceKm: number, schedule) =>
  createLocale({id: String(distanceKm), ...moveNorth(QUEZON_CITY, distanceKm), schedules: [createSchedule(schedule)]});

async function findFirstCardId(question: string, locales) {
  const context = {
    directory: await createDirectory(locales),
    timeContext: createTimeContext('2027-01-13T17:15+08:00'),
    position: QUEZON_CITY,
    usesMetricSystem: true,
    languageCode: 'en',
  };
  return answerQuestion(question, context).cards[0].locale.id;
}

describe('the order of an answer on a Wednesday', () => {
  it.each(['next', 'latest'])('covers every locale of a large place for "%s"', async order => {
    const sundayLocales = Array.from({length: 150}, (_, index) => createLocaleAt(index / 10, {dayOfWeek: 0}));
    const locales = [...sundayLocales, createLocaleAt(20, {dayOfWeek: 3, startTime: '19:00'})];

    expect(await findFirstCardId(`${order} service in metro manila`, locales)).toBe('20');
  });
});
