import {buildFromFiles, formatLocalesCsv, listBuildErrors} from './inputFixtures';

describe('offset year range', () => {
  it('runs from the year before the latest updatedAt to ten years after it', () => {
    const {dataset} = buildFromFiles({locales: formatLocalesCsv({}, {id: 'luna', updatedAt: '2019-05-01'})});
    const transitions = dataset.timezones['Europe/London']?.transitions;

    expect(transitions?.at(0)).toEqual([Date.parse('2025-03-30T01:00:00Z'), 60]);
    expect(transitions?.at(-1)).toEqual([Date.parse('2036-10-26T01:00:00Z'), 0]);
  });

  it.each([
    ['2062-12-30', 'the date is in the future; it gives offset tables for 2061 to 2072'],
    ['2006-12-30', 'the latest date in the file is before 2026; it gives offset tables for 2005 to 2016'],
  ])('rejects %s, whose tables miss the build date', (updatedAt, expectedMessage) => {
    expect(listBuildErrors({locales: formatLocalesCsv({updatedAt})})).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });

  it.each(['2027-12-30', '2020-12-30'])('warns about %s, whose tables still cover the build date', updatedAt => {
    expect(buildFromFiles({locales: formatLocalesCsv({updatedAt})}).warnings).toEqual([
      expect.stringContaining(`column updatedAt, value "${updatedAt}"`),
    ]);
  });
});
