import {getCountryName} from './getCountryName';

describe('getCountryName', () => {
  it.each([
    ['PH', 'Philippines'],
    ['US', 'United States'],
    ['GB', 'United Kingdom'],
    ['HK', 'Hong Kong'],
    ['TW', 'Taiwan'],
    ['KR', 'South Korea'],
    ['CN', 'China'],
    ['NL', 'Netherlands'],
    ['XK', 'Kosovo'],
  ])('names %s %s', (countryCode, expectedName) => {
    expect(getCountryName(countryCode)).toBe(expectedName);
  });
});
