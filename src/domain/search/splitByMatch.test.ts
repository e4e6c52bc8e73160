import {splitByMatch} from './splitByMatch';

function markMatches(text: string, query: string): string {
  return splitByMatch(text, query)
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitByMatch', () => {
  it.each([
    ['a prefix', 'Templo Central', 'templo cen', '[Templo Cen]tral'],
    ['a later word', 'North Vancouver', 'van', 'North [Van]couver'],
    ['an accented letter', 'Parañaque', 'paran', '[Parañ]aque'],
    ['a combining mark with its letter', 'Paran\u0303aque', 'paran', '[Paran\u0303]aque'],
    ['an abbreviation in the text', 'Sta. Rosa City', 'santa rosa', '[Sta. Rosa] City'],
    ['an abbreviation in the query', 'Santo Niño', 'sto', '[Santo] Niño'],
    ['a roman numeral', 'Hillside II', 'hillside 2', '[Hillside II]'],
    ['words joined in the query', 'Lapu-Lapu City', 'lapulapu', '[Lapu-Lapu] City'],
    ['words joined in the text', 'Hongkong West', 'hong kong', '[Hongkong] West'],
    ['a misspelled word', 'Baguio City', 'bagiuo', '[Baguio] City'],
    ['the words that belong to this field', 'Lipa, Batangas', 'san jose batangas', 'Lipa, [Batangas]'],
    ['a complete earlier word', 'Santa Cruz, Laguna', 'sta rosa', '[Santa] Cruz, Laguna'],
    ['an incomplete last word', 'Lipa, Batangas', 'san jose bat', 'Lipa, [Bat]angas'],
    ['no prefix for an earlier word', 'United States', 'sta rosa', 'United States'],
    ['nothing inside a word', 'Pasig', 'sig', 'Pasig'],
    ['nothing for an empty query', 'Pasig', '', 'Pasig'],
    ['nothing for a regular expression', 'Pasig', '.*', 'Pasig'],
  ])('marks %s', (_title, text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });
});
