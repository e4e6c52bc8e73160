import {createDirectory, createLocale, createSchedule, createTimeContext} from '../../../test/fixtures/datasetFixtures';
import {answerQuestion} from './answerQuestion';
import type {AssistantQuery} from './AssistantQuery';

const LOCALES = [
  createLocale({id: 'acacia', name: 'Acacia'}),
  createLocale({id: 'molave', name: 'Molave', schedules: [createSchedule({language: 'English'})]}),
];

async function askQuestion(question: string, previousQuery?: AssistantQuery) {
  const directory = await createDirectory(LOCALES);
  const timeContext = createTimeContext('2027-01-13T09:15:00Z');
  const settings = {usesMetricSystem: true, languageCode: 'en'} as const;
  return answerQuestion(question, {directory, timeContext, position: undefined, previousQuery, ...settings});
}

describe('answerQuestion without a position', () => {
  it('asks for a position or a city', async () => {
    expect(await askQuestion('nearest locale')).toMatchObject({needsPosition: true, cards: []});
  });

  it('completes a question with the city that follows it', async () => {
    const {query} = await askQuestion('english service');

    const {cards} = await askQuestion('quezon city', query);

    expect(cards).toMatchObject([{locale: {id: 'molave'}, filter: {languages: ['English']}}]);
  });

  it('reports an unknown answer to the request for a city as not listed', async () => {
    const {query} = await askQuestion('next service');

    const {segments} = await askQuestion('wakanda', query);

    expect(segments.map(({text}) => text).join('')).toMatch(/^Wakanda is not listed/);
  });
});
