import {createDirectory, createLocale, moveNorth} from '../../../test/fixtures/datasetFixtures';
import {getUserViewBounds} from './getUserViewBounds';

const POSITION = {lat: 0, lon: 0};

function createDirectoryAt(distancesKm: number[]) {
  return createDirectory(distancesKm.map(km => createLocale({id: String(km), ...moveNorth(POSITION, km)})));
}

describe('getUserViewBounds', () => {
  it('reaches the third nearest locale', async () => {
    const directory = await createDirectoryAt([1, 5, 111.195, 500]);

    expect(getUserViewBounds(directory, POSITION, 1.3).north).toBeCloseTo(1);
  });

  it('keeps minRadiusKm where locales are dense', async () => {
    const directory = await createDirectoryAt([0, 0.1, 0.2]);

    expect(getUserViewBounds(directory, POSITION, 1.3).north).toBeCloseTo(0.0117, 4);
  });
});
