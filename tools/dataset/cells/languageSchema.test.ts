import {languageSchema} from './languageSchema';

describe('languageSchema', () => {
  it.each([
    ['Tagalog', 'Filipino'],
    ['Nihongo', 'Japanese'],
    ['Ilonggo', 'Hiligaynon'],
    ['Tagalog Sign', 'Filipino Sign'],
    ['filipino sign language', 'Filipino Sign'],
    ['ENGLISH', 'English'],
    ['Unspecified', 'Unspecified'],
  ])('reads %s as %s', (label, expectedLanguage) => {
    expect(languageSchema.parse(label)).toBe(expectedLanguage);
  });

  it('rejects a misspelled language and names the closest match', () => {
    expect(() => languageSchema.parse('Engilsh')).toThrow('closest match: English');
  });

  it('rejects two languages in one cell', () => {
    expect(() => languageSchema.parse('English/Tagalog')).toThrow('expected one language');
  });
});
