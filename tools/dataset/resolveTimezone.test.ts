import {buildFromFiles, formatLocalesCsv, listBuildErrors} from './inputFixtures';

describe('resolveTimezone', () => {
  it.each([
    ['CA', '49.25', '-123.1', 'America/Vancouver'],
    ['US', '33.45', '-112.07', 'America/Phoenix'],
    ['NO', '59.92', '10.75', 'Europe/Oslo'],
    ['HK', '22.32', '114.17', 'Asia/Hong_Kong'],
    ['GB', '51.48', '0', 'Europe/London'],
    ['PH', '14.55', '120.95', 'Asia/Manila'],
  ])('resolves %s at %s, %s to %s', (country, lat, lon, expectedTimezone) => {
    const {dataset} = buildFromFiles({locales: formatLocalesCsv({country, lat, lon})});

    expect(dataset.locales[0]?.timezone).toBe(expectedTimezone);
  });

  it.each([
    ['CA', '51.1', '113.9', 'is outside the country (in RU)'],
    ['DE', '54.77', '54.77', 'is outside the country (in RU)'],
    ['NZ', '-32.64', '173.33', 'is outside the country (at sea)'],
    ['PH', '17', '123.5', 'is outside the country (at sea)'],
    ['CN', '43.83', '87.6', 'is in Asia/Urumqi and Asia/Shanghai'],
  ])('rejects %s at %s, %s, which %s', (country, lat, lon, expectedMessage) => {
    expect(listBuildErrors({locales: formatLocalesCsv({country, lat, lon})})).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });

  it('skips the country check for a row that states its timezone', () => {
    const locales = formatLocalesCsv({country: 'CA', lat: '48.99', lon: '-122.74', timezone: 'america/vancouver'});

    expect(buildFromFiles({locales}).dataset.locales[0]?.timezone).toBe('America/Vancouver');
  });

  it('warns when the stated timezone differs from the one at the coordinates', () => {
    expect(buildFromFiles({locales: formatLocalesCsv({timezone: 'Asia/Tokyo'})}).warnings).toEqual([
      expect.stringContaining('overrides the zone at lat 14.6565, lon 121.0497, which is Asia/Manila'),
    ]);
  });
});
