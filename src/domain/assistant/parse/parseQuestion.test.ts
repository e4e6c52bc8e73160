import {createDirectory, createLocale, moveNorth, QUEZON_CITY} from '../../../../test/fixtures/datasetFixtures';
import type {LocaleDirectory} from '../../dataset/LocaleDirectory';
import type {AssistantQuery, QueryLocation} from '../AssistantQuery';
import {describeServiceInEnglish} from '../messages/describeServiceInEnglish';
import {CONSTRAINT_QUESTIONS} from './fixtures/constraintQuestions';
import {CONVERSATION_QUESTIONS} from './fixtures/conversationQuestions';
import {LOCATION_QUESTIONS} from './fixtures/locationQuestions';
import {parseQuestion} from './parseQuestion';

/** Id, name, city, region, country and distance from the device in km. */
const LOCALES = [
  ['acacia', 'Acacia Heights', 'Quezon City', 'Metro Manila', 'PH', 1],
  ['molave-2', 'Molave II', 'Quezon City', 'Metro Manila', 'PH', 2],
  ['masaya', 'Masaya', 'Makati City', 'Metro Manila', 'PH', 12],
  ['makati', 'Makati', 'Makati City', 'Metro Manila', 'PH', 13],
  ['yakal', 'Yakal', 'Sta. Rosa', 'Laguna', 'PH', 40],
  ['sj-lipa', 'San Jose', 'Lipa', 'Batangas', 'PH', 80],
  ['sj-capas', 'San Jose', 'Capas', 'Tarlac', 'PH', 140],
  ['silang', 'Silang', 'Silang', 'Cavite', 'PH', 60],
  ['morong', 'Morong', 'Morong', 'Rizal', 'PH', 30],
  ['iba', 'Iba', 'Iba', 'Zambales', 'PH', 150],
  ['bangko', 'Bangko', 'Capas', 'Tarlac', 'PH', 141],
  ['kayan', 'Kayan', 'Tadian', 'Mountain Province', 'PH', 260],
  ['pinewood', 'Pinewood', 'Baguio City', 'Benguet', 'PH', 200],
  ['sakura', 'Sakura', 'Nagoya', 'Aichi', 'JP', 2500],
  ['thameside', 'Thameside', 'London', 'England', 'GB', 4000],
  ['redwood', 'Redwood', 'Fresno', 'California', 'US', 5000],
] as const;

/** Each row is a question and "intent: constraints @ location". " > " precedes a follow-up. */
const QUESTIONS = [...CONSTRAINT_QUESTIONS, ...LOCATION_QUESTIONS, ...CONVERSATION_QUESTIONS];

let directory: LocaleDirectory;

beforeAll(async () => {
  directory = await createDirectory(
    LOCALES.map(([id, name, city, region, country, distanceKm]) =>
      createLocale({id, name, city, region, country, ...moveNorth(QUEZON_CITY, distanceKm)}),
    ),
  );
});

function formatLocation(location: QueryLocation): string {
  if (location.kind === 'place' || location.kind === 'locales') {
    return ` @ ${location.isVicinity ? 'around ' : ''}${location.kind === 'place' ? location.name : location.localeIds}`;
  }
  return location.kind === 'device' ? '' : ` @ ${location.kind} ${location.name}`;
}

function parseConversation([question = '', ...followUps]: string[], previousQuery?: AssistantQuery): string {
  const parsed = parseQuestion(question, {directory, position: QUEZON_CITY, previousQuery});
  if (parsed.kind !== 'query') {
    return parsed.kind;
  }
  const {query} = parsed;
  return followUps.length > 0
    ? parseConversation(followUps, query)
    : `${query.intent}: ${describeServiceInEnglish(query, false)}${formatLocation(query.location)}`;
}

describe('parseQuestion', () => {
  it.each(QUESTIONS)('reads "%s" as "%s"', (conversation, expected) => {
    expect(parseConversation(conversation.split(' > '))).toBe(expected);
  });
});
