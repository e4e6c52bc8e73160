import {formatDistance} from './formatDistance';

it.each([
  [0.04, true, '0.0 km'],
  [0.86, true, '0.9 km'],
  [11142.64, true, '11,142.6 km'],
  [16.09344, false, '10.0 mi'],
])('formatDistance(%d, %s) returns "%s"', (distanceKm, usesMetricSystem, expectedText) => {
  expect(formatDistance(distanceKm, usesMetricSystem)).toBe(expectedText);
});
