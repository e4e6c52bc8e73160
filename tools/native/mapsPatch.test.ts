import path from 'node:path';
import {readText} from './projectFiles';

const LIBRARY_PATH = path.resolve(__dirname, '../../node_modules/react-native-maps');

describe('the installed react-native-maps', () => {
  const androidSource = readText(LIBRARY_PATH, 'android/src/main/java/com/rnmaps/maps/MapView.java');

  it('creates the Android map once per view', () => {
    expect(androidSource.match(/super\.onCreate\(/g)).toHaveLength(1);
    expect(androidSource).toMatch(/if \(isCreated\) return;\s*isCreated = true;\s*super\.onCreate\(null\);/);
  });

  it('keeps the markers on a detached Android map', () => {
    expect(androidSource).not.toContain('savedFeatures = new ArrayList');
  });
});
