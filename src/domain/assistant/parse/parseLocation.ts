import type {LocaleDirectory} from '../../dataset/LocaleDirectory';
import {joinTerms, removeDesignators} from '../../search/searchKeys';
import {getWorldPlaceNames} from '../../search/worldPlaceNames';
import type {AssistantContext} from '../AssistantContext';
import type {Intent, QueryLocation} from '../AssistantQuery';
import {chooseLocation, type NameUsage} from './chooseLocation';
import {hasCandidates, keepAdjacent, keepInside, listCandidates, type NameCandidates} from './NameCandidates';
import {findNeighbor, formatName, hasType, isType, NOUN_TYPES, type Phrase} from './Phrase';
import {isNegated, selectRequestedPhrases} from './selectRequestedPhrases';

/** Returns the preposition before name, and the phrase that the preposition attaches to. */
function findGovernors(phrases: readonly Phrase[], name: Phrase) {
  const preposition = findNeighbor(phrases, phrases.indexOf(name), -1, 'filler');
  return {preposition, head: preposition && findNeighbor(phrases, phrases.indexOf(preposition), -1, 'filler')};
}

/** Returns the names that say where to look. "I am from Manila" counts only when nothing else does. */
function listTargetNames(phrases: readonly Phrase[]): Phrase[] {
  const names = phrases.filter(phrase => phrase.type === 'name' && !isNegated(phrases, phrase));
  const destinations = names.filter(name => !isType(findGovernors(phrases, name).preposition, 'from'));
  return destinations.length > 0 || hasType(phrases, 'here') ? destinations : names;
}

/** Combines two names of which one may qualify the other, as in "San Jose, Batangas". */
function combineNames(first: NameCandidates, second: NameCandidates, directory: LocaleDirectory) {
  return [
    keepInside(first, second.places),
    keepInside(second, first.places),
    keepAdjacent(first, second.places, directory),
  ].find(hasCandidates);
}

function getNameUsage(phrases: readonly Phrase[], name: Phrase, intent: Intent): NameUsage {
  const {preposition, head} = findGovernors(phrases, name);
  const next = findNeighbor(phrases, phrases.indexOf(name), 1);
  const isLocaleName =
    (isType(preposition, 'of') && isType(head, ...NOUN_TYPES)) || (isType(next, 'locale') && !next?.text.endsWith('s'));
  return {
    prefersLocale: isLocaleName || intent === 'schedule',
    isVicinity: isType(preposition, 'near') || (isType(preposition, 'to', 'from') && isType(head, ...NOUN_TYPES)),
  };
}

/** Returns the location that phrases name, or undefined when they name none. */
export function parseLocation(
  phrases: readonly Phrase[],
  intent: Intent,
  context: Pick<AssistantContext, 'directory' | 'position'>,
): QueryLocation | undefined {
  const names = listTargetNames(phrases).map(name => listCandidates(name, context.directory));
  const listedNames = names.filter(hasCandidates);
  const unlistedPhrases = names.filter(name => !hasCandidates(name)).map(({phrase}) => phrase);
  const getWorldName = ({words}: Phrase) => getWorldPlaceNames().get(joinTerms(removeDesignators(words)));
  const isKnownName = (phrase: Phrase) =>
    unlistedPhrases.includes(phrase) ? getWorldName(phrase) !== undefined : names.some(name => name.phrase === phrase);

  // An unknown name beside a listed one is a neighborhood or a landmark of it, as in "Shibuya, Tokyo".
  const mainPhrase = selectRequestedPhrases(phrases, isKnownName)[0] ?? unlistedPhrases[0];
  if (!mainPhrase) {
    const wideArea = phrases.find(({type}) => type === 'wideArea');
    if (wideArea) {
      return {kind: 'wideArea', name: formatName([wideArea])};
    }
    return hasType(phrases, 'here') ? {kind: 'device'} : undefined;
  }

  let candidates = listCandidates(mainPhrase, context.directory);
  for (const otherName of listedNames.filter(({phrase}) => phrase !== mainPhrase)) {
    const combined = combineNames(candidates, otherName, context.directory);
    const isQualifier =
      phrases[phrases.indexOf(mainPhrase) + 1] === otherName.phrase &&
      otherName.places.some(({place}) => place.kind !== 'city');
    if (!combined && isQualifier) {
      return {kind: 'unlisted', name: formatName([mainPhrase, otherName.phrase])};
    }
    candidates = combined ?? candidates;
  }
  const location = chooseLocation(candidates, getNameUsage(phrases, candidates.phrase, intent), context);
  return location ?? {kind: 'unlisted', name: getWorldName(mainPhrase) ?? formatName([mainPhrase])};
}
