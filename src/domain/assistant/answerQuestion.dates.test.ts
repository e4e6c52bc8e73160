import {
  createDirectory,
  createLocale,
  createSchedule,
  createTimeContext,
  moveNorth,
  QUEZON_CITY,
} from '../../../test/fixtures/datasetFixtures';
import {answerQuestion} from './answerQuestion';
import type {AssistantContext} from './AssistantContext';

/** Wednesday, January 13 in Manila, and still Tuesday, January 12 in Los Angeles. */
const timeContext = createTimeContext('2027-01-13T02:00:00Z');
const WEEKDAY_REQUEST = 'Schedules repeat weekly, so which day of the week should I check?';

const schedules = [0, 2, 3, 4, 6].map(dayOfWeek => createSchedule({dayOfWeek, startTime: '19:00'}));
const LOCALES = [
  createLocale({id: 'acacia', name: 'Acacia', ...moveNorth(QUEZON_CITY, 1), schedules}),
  createLocale({id: 'redwood', name: 'Redwood', lat: 34, lon: -118, timezone: 'America/Los_Angeles', schedules}),
];

async function askQuestion(question: string, overrides: Partial<AssistantContext> = {}) {
  const reply = answerQuestion(question, {
    directory: await createDirectory(LOCALES),
    timeContext,
    position: QUEZON_CITY,
    usesMetricSystem: true,
    languageCode: 'en',
    previousQuery: undefined,
    ...overrides,
  });
  return {...reply, text: reply.segments.map(({text}) => text).join('')};
}

describe('answerQuestion with a date', () => {
  it.each([
    ['services on january 17', 'on Sunday (Jan 17)', 'on Sunday'],
    ['may samba ba sa jan 14', 'on Thursday (Jan 14)', 'tomorrow'],
    ['service on the 13th', 'on Wednesday (Jan 13)', 'today'],
    ['service on sunday 1/17 at 7pm', 'on Sunday (Jan 17) at 7:00 PM', 'on Sunday'],
    ['service on tuesday next week', 'on Tuesday', 'on Tuesday'],
    ['samba sa susunod na Linggo', 'on Sunday', 'on Sunday'],
  ])('answers "%s" for that day', async (question, expectedDay, expectedStart) => {
    expect((await askQuestion(question)).text).toBe(
      `The nearest service ${expectedDay} is at Acacia, 1.0 km from you. It starts ${expectedStart} at 7:00 PM.`,
    );
  });

  it.each([
    'service on jan 12',
    'service on jan 20',
    'service on jan 17, 2028',
    'service on sunday jan 24',
    'service on saturday jan 17',
    'service after jan 14',
    'any service except jan 14',
    'service on 2/3',
    'services in february',
    'christmas service',
    'services next week',
    'service on thursday next week',
    'service on sunday next week',
    'samba sa huwebes sa susunod na linggo',
    'service in two weeks',
  ])('asks for a day of the week in reply to "%s"', async question => {
    expect(await askQuestion(question)).toMatchObject({text: WEEKDAY_REQUEST, cards: []});
  });

  it.each(['Happy New Year! Nearest locale?', 'I moved here last June, nearest chapel?'])(
    'takes no service date from "%s"',
    async question => {
      expect((await askQuestion(question)).text).toMatch(/^The nearest locale is Acacia/);
    },
  );

  it('counts a date on the calendar of the locale', async () => {
    expect((await askQuestion('redwood schedule on jan 14')).text).toMatch(
      /\(Jan 14\).*\n\nThursday\n7:00 PM · Filipino$/,
    );
  });

  it('reports an unlisted place before it asks for a day', async () => {
    expect((await askQuestion('service in dubai next week')).text).toMatch(/^Dubai is not listed/);
  });

  it('suggests the stated weekday first', async () => {
    const {suggestions} = await askQuestion('service on sunday jan 24');

    expect(suggestions).toEqual(['On Sundays', 'On Wednesdays', 'On Thursdays', 'On Saturdays']);
  });

  it.each(['en', 'fil'] as const)('continues the question with each day that it suggests in %s', async languageCode => {
    const {query, suggestions} = await askQuestion('redwood schedule on feb 14', {languageCode});

    const replies = await Promise.all(suggestions.map(suggestion => askQuestion(suggestion, {previousQuery: query})));

    expect(replies.map(({cards: [card]}) => `${card?.locale.id} ${card?.filter.daysOfWeek}`)).toEqual([
      'redwood 3',
      'redwood 4',
      'redwood 6',
      'redwood 0',
    ]);
  });

  it('replaces the previous weekday with the date of a follow-up', async () => {
    const {query} = await askQuestion('sunday service');

    expect((await askQuestion('how about the 14th?', {previousQuery: query})).text).toContain('Thursday (Jan 14)');
  });
});
