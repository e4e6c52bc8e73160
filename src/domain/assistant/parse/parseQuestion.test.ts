import {createDirectory, createLocale, moveNorth, QUEZON_CITY} from '../../../../test/fixtures/datasetFixtures';
import type {LocaleDirectory} from '../../dataset/LocaleDirectory';
import type {AssistantQuery, QueryLocation} from '../AssistantQuery';
import {describeServiceInEnglish} from '../messages/describeServiceInEnglish';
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
  ['pinewood', 'Pinewood', 'Baguio City', 'Benguet', 'PH', 200],
  ['sakura', 'Sakura', 'Nagoya', 'Aichi', 'JP', 2500],
  ['thameside', 'Thameside', 'London', 'England', 'GB', 4000],
  ['redwood', 'Redwood', 'Fresno', 'California', 'US', 5000],
] as const;

/** Model-labelled. Each row is a question and "intent: constraints @ location". " > " precedes a follow-up. */
const QUESTIONS = [
  ['nearest locale', 'nearest: service'],
  ["Where's the closest chapel to me right now?", 'nearest: service'],
  ['INC near me', 'nearest: service'],
  ['find me a house of worship', 'nearest: service'],
  ['neerest chapple pls', 'nearest: service'],
  ['show me 3 nearest locales', 'nearest: service'],
  ['nearest locale within 5 km', 'nearest: service'],
  ['chapel near my hotel', 'nearest: service'],
  ['Morning! Nearest locale please', 'nearest: service'],
  ['Bad weather here, where is the nearest chapel?', 'nearest: service'],
  ['Saan ang pinakamalapit na lokal?', 'nearest: service'],
  ['san po pinaka malapit na kapilya d2', 'nearest: service'],
  ['pnkmlapit n kapilya', 'nearest: service'],
  ['Magandang gabi po, saan po may malapit na sambahan? Salamat', 'nearest: service'],
  ['nasa mall ako, saan pinakamalapit?', 'nearest: service'],
  ['masaya ako, saan ang kapilya?', 'nearest: service'],
  ['sa totoo lang di ko alam kung saan may kapilya dito', 'nearest: service'],
  ['When is the next service?', 'next: service'],
  ['nxt servce', 'next: service'],
  ['what time does worship start', 'next: service'],
  ['any worship happening right now', 'next: service'],
  ['Kelan next WS?', 'next: service'],
  ['anong oras po ang susunod na pagsamba', 'next: service'],
  ['late na ko, saan pa may mahahabol na samba', 'next: service'],
  ['first service on sunday', 'earliest: service on Sunday'],
  ['huling samba sa huwebes', 'latest: service on Thursday'],
  ['Saan ang pinakamalapit na lokal na may English?', 'nearest: English service'],
  ['English-speaking congregation nearby?', 'nearest: English service'],
  ["I can't find an English service", 'services: English service'],
  ["My husband doesn't understand Tagalog. Is there an English service?", 'services: English service'],
  ['hindi marunong mag tagalog asawa ko, may english ba malapit?', 'nearest: English service'],
  ['may bisaya ba na samba dito', 'services: Visayan service'],
  ['ilokano service', 'services: Ilocano service'],
  ['nihongo ws', 'services: Japanese service'],
  ['mandarin worship', 'services: Chinese service'],
  ['english or tagalog service', 'services: English or Filipino service'],
  ['worship service for the deaf', 'services: sign language service'],
  ['may pagsamba ba para sa mga bingi', 'services: sign language service'],
  ['ASL service', 'services: English sign language service'],
  ['kids service this sunday', 'services: children’s service on Sunday'],
  ['CWS sked near me', 'schedule: children’s service'],
  ['pagsamba ng kabataan sa sabado', 'services: children’s service on Saturday'],
  ['pnk bukas', 'services: children’s service tomorrow'],
  ['any service today?', 'services: service today'],
  ['may samba pa ba mamayang gabi', 'services: service tonight'],
  ['ws 2nyt', 'services: service tonight'],
  ['smba bkas ng umga', 'services: service tomorrow morning'],
  ['services today or tommorow', 'services: service today or tomorrow'],
  ['samba sa makalawa', 'services: service the day after tomorrow'],
  ['I overslept this morning, is there a service later today?', 'services: service today'],
  ['next sunday english', 'services: English service on Sunday'],
  ['saan puwedeng sumamba ngayong Huwebes ng gabi', 'services: service on Thursday evening'],
  ["can't go on thursday, is there a wednesday service?", 'services: service on Wednesday'],
  ['wed/thu evening', 'services: service on Wednesday or Thursday evening'],
  ['ngayong weekend may english?', 'services: English service on the weekend'],
  ['mid-week worship', 'services: service midweek'],
  ['midweek service on thursday', 'services: service on Thursday'],
  ['any service except weekdays', 'services: service on the weekend'],
  ['madaling araw na samba sa huwebes', 'services: service on Thursday early in the morning'],
  ['tanghali ng linggo', 'services: service on Sunday around noon'],
  ['samba sa hapon', 'services: service in the afternoon'],
  ['thurs pm ws', 'services: service on Thursday from 12:00 PM'],
  ['Sunday a.m. service', 'services: service on Sunday morning'],
  ['panghapon na pagsamba sa sabado', 'services: service on Saturday afternoon'],
  ['thursday 5:45', 'services: service on Thursday at 5:45 AM'],
  ["we'd like to attend on saturday", 'services: service on Saturday'],
  ['service for beginners', 'services: service'],
  ['I live in Dubai but am flying to London, any service?', 'services: service @ London'],
  ['7pm', 'services: service at 7:00 PM'],
  ['after 6', 'services: service after 6:00 PM'],
  ['service at 19:30', 'services: service at 7:30 PM'],
  ['7.30 p.m. wednesday', 'services: service on Wednesday at 7:30 PM'],
  ['half past seven service tonight', 'services: service today at 7:30 PM'],
  ["6 o'clock service on sunday", 'services: service on Sunday at 6:00 AM'],
  ['anything around 10am on sunday', 'services: service on Sunday around 10:00 AM'],
  ['services before 8', 'services: service before 8:00 AM'],
  ['8pm onwards', 'services: service from 8:00 PM'],
  ['services between 6 and 8pm', 'services: service between 6:00 PM and 8:00 PM'],
  ['10-2pm service', 'services: service between 10:00 AM and 2:00 PM'],
  ['I get off work at 6, where can I still attend?', 'services: service after 6:00 PM'],
  ['my flight lands at 5pm, any service after 7?', 'services: service after 7:00 PM'],
  ['alas-siyete ng gabi', 'services: service at 7:00 PM'],
  ['alas-sais y medya ng umaga', 'services: service at 6:30 AM'],
  ['ala una ng hapon', 'services: service at 1:00 PM'],
  ['may samba ba mga alas otso ng gabi', 'services: service around 8:00 PM'],
  ['bago mag alas-9 ng umaga sa linggo', 'services: service on Sunday before 9:00 AM'],
  ['Acacia Heights', 'services: service @ acacia'],
  ['give me the full weekly schedule for acacia heights please', 'schedule: service @ acacia'],
  ['acacai heights sked', 'schedule: service @ acacia'],
  ['sched sa acacia', 'schedule: service @ acacia'],
  ['anong oras ang PNK sa Acacia Heights', 'schedule: children’s service @ acacia'],
  ['molave 2 schedule on thursday 7pm', 'schedule: service on Thursday at 7:00 PM @ molave-2'],
  ['iskedyul ng lokal ng masaya', 'schedule: service @ masaya'],
  ['next service at pinewood', 'next: service @ pinewood'],
  ['does Yakal have English', 'services: English service @ yakal'],
  ['how far is pinewood', 'nearest: service @ pinewood'],
  ['makati schedule', 'schedule: service @ makati'],
  ['san jose schedule', 'schedule: service @ sj-lipa,sj-capas'],
  ['san jose batangas schedule', 'schedule: service @ sj-lipa'],
  ['oras ng samba sa lokal ng San Jose sa Tarlac', 'schedule: service @ sj-capas'],
  ['locales near yakal', 'nearest: service @ around yakal'],
  ['pinakamalapit na lokal sa yakal', 'nearest: service @ around yakal'],
  ['kapilya malapit sa lipa', 'nearest: service @ around Lipa'],
  ['services in makati', 'services: service @ Makati City'],
  ['weekend english ws sa qc', 'services: English service on the weekend @ Quezon City'],
  ['services in santa rosa, laguna', 'services: service @ Sta. Rosa'],
  ['bagiuo english service', 'services: English service @ Baguio City'],
  ['pupunta ako ng baguio sa sabado, saan pwede sumamba?', 'services: service on Saturday @ Baguio City'],
  ['nasa lipa ako ngayon, saan ang kapilya?', 'nearest: service @ Lipa'],
  ['ilan ang lokal sa batangas', 'nearest: service @ Batangas'],
  ["I'm from Makati but I'm visiting London, any tagalog service?", 'services: Filipino service @ London'],
  ['chapel in shinsakae nagoya', 'nearest: service @ Nagoya'],
  ['may samba ba sa hapon sa japan', 'services: service in the afternoon @ Japan'],
  ['locales in the US', 'nearest: service @ United States'],
  ['church in the UK', 'nearest: service @ United Kingdom'],
  ['is there INC in singapore', 'nearest: service @ unlisted Singapore'],
  ['ofw ako sa kuwait may lokal ba dito', 'nearest: service @ unlisted Kuwait'],
  ['nasa abu dhabi ako, saan pinakamalapit na lokal', 'nearest: service @ unlisted Abu Dhabi'],
  ['jeddah worship schedule', 'schedule: service @ unlisted Jeddah'],
  ['english service in wakanda', 'services: English service @ unlisted Wakanda'],
  ['schedule of hogwarts locale', 'schedule: service @ unlisted Hogwarts'],
  ['locale in london california', 'nearest: service @ unlisted London California'],
  ['lokal sa mindanao', 'nearest: service @ wideArea Mindanao'],
  ['english service > how about Sunday?', 'services: English service on Sunday'],
  ['english service > e bukas?', 'services: English service tomorrow'],
  ['samba sa linggo > sa hapon naman', 'services: service on Sunday afternoon'],
  ['samba sa linggo > pano kung sabado na lang', 'services: service on Saturday'],
  ['samba sa linggo > what about 8', 'services: service on Sunday at 8:00 AM'],
  ['samba sa linggo > anything earlier?', 'earliest: service on Sunday'],
  ['samba sa linggo > for kids?', 'services: children’s service on Sunday'],
  ['samba sa linggo > what about in baguio', 'services: service on Sunday @ Baguio City'],
  ['samba sa linggo > how about dubai', 'services: service on Sunday @ unlisted Dubai'],
  ['sunday service in lipa > near me instead', 'services: service on Sunday'],
  ['sunday service in lipa > kahit anong araw', 'services: service @ Lipa'],
  ['sunday service in lipa > sorry i meant saturday', 'services: service on Saturday @ Lipa'],
  ['sunday service in lipa > Where is the nearest locale?', 'nearest: service'],
  ['next service > eh sa Sabado?', 'next: service on Saturday'],
  ['schedule of yakal > how about pinewood?', 'schedule: service @ pinewood'],
  ['schedule of yakal > may english ba sila', 'schedule: English service @ yakal'],
  ['schedule of yakal > does it have a sunday service?', 'schedule: service on Sunday @ yakal'],
  ['locales in japan > any english service there?', 'nearest: English service @ Japan'],
  ['english service > nearest pharmacy', 'unrelated'],
  ['english service > what about pizza', 'unrelated'],
  ['ok thanks', 'thanks'],
  ['maraming salamat po', 'thanks'],
  ['nearest pharmacy', 'unrelated'],
  ['closest bookstore to me', 'unrelated'],
  ['nearest atm to the chapel', 'unrelated'],
  ['nearest catholic church', 'unrelated'],
  ['saan may malapit na bilihan ng bulaklak', 'unrelated'],
  ["what's the weather in baguio", 'unrelated'],
  ['I love London', 'unrelated'],
  ['what time is it in Japan', 'unrelated'],
  ['bus schedule to baguio', 'unrelated'],
  ['schedule ng ayuda sa makati', 'unrelated'],
  ['locksmith service near me', 'unrelated'],
  ['customer service', 'unrelated'],
  ['local delicacies in lipa', 'unrelated'],
  ['japanese restaurant near me', 'unrelated'],
  ['do you speak english', 'unrelated'],
  ['set an alarm for 7pm', 'unrelated'],
  ['may pasok ba bukas', 'unrelated'],
  ['what should I wear to worship', 'unrelated'],
  ['good morning', 'unrelated'],
  ['masaya', 'unrelated'],
  ['constructor', 'unrelated'],
  ['__proto__', 'unrelated'],
  ['(.*)+[', 'unrelated'],
  ['🙏', 'unrelated'],
  ['', 'unrelated'],
];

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
