import type {PhraseType} from '../vocabulary/Meaning';
import {findNeighbor, hasType, isType, type Phrase} from './Phrase';

const CHURCH_NOUN_TYPES: PhraseType[] = ['locale', 'worship', 'children'];
const QUESTION_TYPES: PhraseType[] = ['nearest', 'next', 'earliest', 'latest', 'when', 'where'];
const DETAIL_TYPES: PhraseType[] = ['nearest', 'earliest', 'constraint', 'name', 'wideArea', 'clockPrefix'];
const FOLLOW_UP_DETAIL_TYPES: PhraseType[] = [...DETAIL_TYPES, ...QUESTION_TYPES, 'number', 'child', 'adult', 'here'];

/** Tests for "at the mall" or "after my flight", where the other subject only sets the scene. */
function isBackground(phrases: readonly Phrase[], index: number): boolean {
  const previous = findNeighbor(phrases, index, -1, 'filler', 'possessive', 'otherSubject', 'name', 'of');
  return isType(previous, 'in', 'near', 'from', 'to') || (previous?.relation ?? 'around') !== 'around';
}

/** Tests for "nearest pharmacy to the chapel" and "food near the chapel". */
function isRequestedSubject(phrases: readonly Phrase[], index: number): boolean {
  const next = findNeighbor(phrases, index, 1, 'filler');
  const locatesByChurch =
    isType(next, 'near', 'in', 'to') && isType(findNeighbor(phrases, index, 1, 'filler', 'near', 'in', 'to'), 'locale');
  return (
    isType(findNeighbor(phrases, index, -1, 'filler'), 'nearest', 'next', 'where') ||
    findNeighbor(phrases, index, -1)?.text === 'local' ||
    (locatesByChurch && !isBackground(phrases, index))
  );
}

/** Tests for "upholstery service" and "tide schedule". */
function isUnknownModifier(phrases: readonly Phrase[], index: number): boolean {
  return (
    isType(phrases[index], 'unknown') &&
    !isType(phrases[index - 1], 'name') &&
    isType(findNeighbor(phrases, index, 1), 'service', 'schedule')
  );
}

/** Tests whether a question asks about locales or their services. The fewer church words it has, the stricter. */
export function isAboutDirectory(phrases: readonly Phrase[], hasPreviousQuery: boolean): boolean {
  const subjectIndexes = [...phrases.keys()].filter(index => isType(phrases[index], 'otherSubject'));
  if (hasType(phrases, 'unsupported') || subjectIndexes.some(index => isRequestedSubject(phrases, index))) {
    return false;
  }
  if (hasType(phrases, ...CHURCH_NOUN_TYPES)) {
    return true;
  }

  const sharesClause = (index: number, types: PhraseType[]) =>
    phrases.some(({type, clauseIndex}) => types.includes(type) && clauseIndex === phrases[index]?.clauseIndex);
  if (hasType(phrases, 'service', 'schedule')) {
    return (
      !subjectIndexes.some(index => sharesClause(index, ['service', 'schedule']) && !isBackground(phrases, index)) &&
      !phrases.some((_, index) => isUnknownModifier(phrases, index))
    );
  }

  const detailTypes = hasPreviousQuery ? FOLLOW_UP_DETAIL_TYPES : DETAIL_TYPES;
  const isMarkedFollowUp = hasPreviousQuery && hasType(phrases, 'followUp', 'negation');
  const foreignTypes: PhraseType[] = isMarkedFollowUp ? ['unknown'] : ['unknown', 'common'];
  const hasForeignWord = phrases.some(
    (phrase, index) =>
      isType(phrase, 'otherSubject', ...foreignTypes) && sharesClause(index, [...detailTypes, ...QUESTION_TYPES]),
  );
  return (
    hasType(phrases, ...detailTypes) && !hasForeignWord && subjectIndexes.every(index => isBackground(phrases, index))
  );
}
