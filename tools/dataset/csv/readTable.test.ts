import {buildFromFiles, formatLocalesCsv, formatServicesCsv, listBuildErrors} from '../inputFixtures';

const CLEAN_CSV = formatLocalesCsv({city: 'Parañaque'}, {id: 'luna', name: "Luna's Park"});

describe('readTable', () => {
  it.each([
    ['a BOM', `\ufeff${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_CSV.replaceAll('\n', '\r')],
    ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['quotes around every cell', CLEAN_CSV.replace(/[^,\n]+/g, '"$&"')],
    ['spaces around cells', CLEAN_CSV.replaceAll(',', ' , ')],
    ['other header spellings', CLEAN_CSV.replace('lat,lon,updatedAt', 'Latitude,LON,Updated At')],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,,,,,\n')],
    ['a title row', `Locales by "city", name and date\n\n${CLEAN_CSV}`],
    ['trailing delimiters', CLEAN_CSV.replaceAll('-30\n', '-30,\n')],
    ['a row number column', `,${CLEAN_CSV.replace(/\n(?=.)/g, '\n1,')}`],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['curly apostrophes', CLEAN_CSV.replace("'", '’')],
  ])('reads a file with %s like the clean file', (_description, locales) => {
    expect(buildFromFiles({locales})).toEqual(buildFromFiles({locales: CLEAN_CSV}));
  });

  it('keeps empty cells in a tab-separated file', () => {
    const services = formatServicesCsv({secondLanguage: '', audience: 'children', type: ''}).replaceAll(',', '\t');

    expect(buildFromFiles({services}).dataset.locales[0]?.schedules[0]?.audience).toBe('children');
  });

  it('counts title rows, empty rows and line breaks inside cells in line numbers', () => {
    const rows = formatLocalesCsv({address: '"12 Mabini St.\nSecond floor"'}, {id: '\nluna', name: ''});

    expect(listBuildErrors({locales: `Locales\n${rows}`.replaceAll('\n', '\r\n')})).toEqual([
      'locales.csv, line 6, column name, value "": a value is required',
    ]);
  });

  it.each([
    ['bytes that are not UTF-8', Buffer.from(CLEAN_CSV, 'latin1'), 'not valid for encoding utf-8'],
    ['an empty file', '', 'no header row found'],
    ['a missing column', CLEAN_CSV.replace('city', 'town'), 'line 1: required column city is missing'],
    ['a duplicate header', formatLocalesCsv({latitude: '14.6'}), 'duplicate header for column lat'],
    ['a misspelled optional header', formatLocalesCsv({timzone: 'Asia/Manila'}), 'misspelling of timezone'],
    ['an unquoted separator', CLEAN_CSV.replace('St.', 'St., Malaya'), 'expected 8 columns, found 9'],
    ['a missing cell', CLEAN_CSV.replace('Parañaque,', ''), 'expected 8 columns, found 7'],
    ['a value with no header', formatLocalesCsv({'': 'Rizal'}), 'line 2, column 9, value "Rizal"'],
    ['an unclosed quote', CLEAN_CSV.replace('12 Mabini', '"12 Mabini'), 'line 2, column 3 has an unbalanced quote'],
  ])('reports %s as one error', (_description, locales, expectedMessage) => {
    expect(listBuildErrors({locales})).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('warns about an unrelated column', () => {
    expect(buildFromFiles({locales: formatLocalesCsv({phone: '555'})}).warnings).toEqual([
      expect.stringContaining('line 1, column 9, value "phone": unknown column ignored'),
    ]);
  });
});
