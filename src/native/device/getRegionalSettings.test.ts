import {getTimeZone} from 'react-native-localize';
import {getRegionalSettings} from './getRegionalSettings';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageCode: 'fil'}, {languageCode: 'en'}],
  getTimeZone: jest.fn(() => 'Asia/Manila'),
  uses24HourClock: () => false,
  usesMetricSystem: () => true,
}));

it("returns the phone's zone, units, clock format and first language", () => {
  expect(getRegionalSettings()).toEqual({
    timezone: 'Asia/Manila',
    usesMetricSystem: true,
    uses24HourClock: false,
    languageCode: 'fil',
  });
});

it('returns the new zone after it changes', () => {
  getRegionalSettings();
  jest.mocked(getTimeZone).mockReturnValueOnce('Asia/Tokyo');

  expect(getRegionalSettings().timezone).toBe('Asia/Tokyo');
});
