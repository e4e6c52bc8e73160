import type {LocaleDirectory} from '../../dataset/LocaleDirectory';
import {joinTerms} from '../../search/searchKeys';
import {getWorldPlaceNames} from '../../search/worldPlaceNames';
import type {AssistantContext} from '../AssistantContext';
import type {QueryLocation} from '../AssistantQuery';
import {chooseLocation, type NameUsage} from './chooseLocation';
import {hasCandidates, keepAdjacent, keepInside, listCandidates, type NameCandidates} from './NameCandidates';
import {findNext, findPrevious, formatName, hasType, isType, NOUN_TYPES, type Phrase} from './Phrase';
import {isNegated, keepRequestClause} from './selectRequestedPhrases';

interface QuestionPurpose {
  asksForNearest: boolean;
  asksForSchedule: boolean;
}

/** Returns the preposition before name, and the phrase that the preposition attaches to. */
function findGovernors(phrases: readonly Phrase[], name: Phrase) {
  const preposition = findPrevious(phrases, phrases.indexOf(name), 'filler');
  return {preposition, head: preposition && findPrevious(phrases, phrases.indexOf(preposition), 'filler')};
}

/** Returns the names that say where to look. "I am from Manila" counts only when nothing else does. */
function listTargetNames(phrases: readonly Phrase[]): Phrase[] {
  const names = phrases.filter(phrase => phrase.type === 'name');
  const destinations = names.filter(
    name => !isNegated(phrases, name) && !isType(findGovernors(phrases, name).preposition, 'from'),
  );
  return destinations.length > 0 || hasType(phrases, 'here') ? destinations : names;
}

/** Combines two names of which one may qualify the other, as in "San Jose, Batangas". */
function combineNames(first: NameCandidates, second: NameCandidates, directory: LocaleDirectory) {
  return [
    keepInside(first, second.places),
    keepInside(second, first.places),
    keepAdjacent(first, second.places, directory),
    keepAdjacent(second, first.places, directory),
  ].find(hasCandidates);
}

/** Tests whether a region or a country directly follows name, as in "London, California". */
function isAreaQualifier(phrases: readonly Phrase[], name: Phrase, {phrase, places}: NameCandidates): boolean {
  return phrases[phrases.indexOf(name) + 1] === phrase && places.some(({place}) => place.kind !== 'city');
}

function getNameUsage(phrases: readonly Phrase[], name: Phrase, purpose: QuestionPurpose): NameUsage {
  const {preposition, head} = findGovernors(phrases, name);
  const next = findNext(phrases, phrases.indexOf(name));
  const followsNoun = isType(head, ...NOUN_TYPES);
  const precedesSingularLocale = isType(next, 'locale') && !next?.text.endsWith('s');
  const isLocaleName = (followsNoun && isType(preposition, 'of')) || precedesSingularLocale;
  return {
    prefersLocale: isLocaleName || purpose.asksForSchedule,
    isStartingPoint: purpose.asksForNearest && !isLocaleName,
    isVicinity: isType(preposition, 'near') || (followsNoun && isType(preposition, 'to', 'from')),
  };
}

function getWorldName({words}: Phrase): string | undefined {
  return getWorldPlaceNames().get(joinTerms(words));
}

function parseUnnamedLocation(phrases: readonly Phrase[]): QueryLocation | undefined {
  const wideArea = phrases.find(({type}) => type === 'wideArea');
  if (wideArea) {
    return {kind: 'wideArea', name: formatName([wideArea])};
  }
  return hasType(phrases, 'here') ? {kind: 'device'} : undefined;
}

/** Returns the location that phrases refer to, or undefined when they refer to none. */
export function parseLocation(
  phrases: readonly Phrase[],
  purpose: QuestionPurpose,
  context: Pick<AssistantContext, 'directory' | 'position'>,
): QueryLocation | undefined {
  const names = listTargetNames(phrases);
  // An unknown name beside a known one is a neighborhood or a landmark of it, as in "Shibuya, Tokyo".
  const knownNames = names.filter(name => name.recordIndexes?.length || getWorldName(name));
  const requestNames = keepRequestClause(phrases, knownNames);
  const lastDestination = requestNames
    .filter(name => isType(findGovernors(phrases, name).preposition, 'in', 'near', 'to'))
    .at(-1);
  const mainName = lastDestination ?? requestNames[0] ?? names[0];
  if (!mainName) {
    return parseUnnamedLocation(phrases);
  }

  let candidates = listCandidates(mainName, context.directory);
  for (const name of knownNames.filter(knownName => knownName !== mainName)) {
    const otherCandidates = listCandidates(name, context.directory);
    const combined = combineNames(candidates, otherCandidates, context.directory);
    if (!combined && isAreaQualifier(phrases, mainName, otherCandidates)) {
      return {kind: 'unlisted', name: formatName([mainName, name])};
    }
    candidates = combined ?? candidates;
  }
  const location = chooseLocation(candidates, getNameUsage(phrases, candidates.phrase, purpose), context);
  return location ?? {kind: 'unlisted', name: getWorldName(mainName) ?? formatName([mainName])};
}
