import {listVocabularyEntries} from './getVocabulary';

const phrases = listVocabularyEntries().map(([phrase]) => phrase);

describe('the vocabulary', () => {
  it('gives each phrase one meaning', () => {
    expect(phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index)).toEqual([]);
  });

  it('has only phrases that the parser can match: one to four normalized words', () => {
    expect(phrases.filter(phrase => !/^[a-z0-9]+( [a-z0-9]+){0,3}$/.test(phrase))).toEqual([]);
  });
});
