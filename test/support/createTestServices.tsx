import {Pressable, TextInput, View} from 'react-native';
import {createFakePhone} from '../../dev/fakes/createFakePhone';
import {createMemoryStorage} from '../../dev/fakes/createMemoryStorage';
import {FixedSafeAreaProvider} from '../../dev/fakes/FixedSafeAreaProvider';
import {findOverlappingPins} from '../../src/domain/map/findOverlappingPins';
import type {DatePickerProps} from '../../src/services/DatePickerProps';
import type {MapSurfaceProps} from '../../src/services/MapSurfaceProps';
import {TEST_LOCALES, TEST_NOW} from '../fixtures/testLocales';
import {computeSha256, createFakeDatasetHost} from './createFakeDatasetHost';

/** Exposes its props on one view, and reports the pins that share a coordinate together. */
function TestMapSurface(props: MapSurfaceProps) {
  const {pins, getPinLabel, onPinsPress} = props;

  return (
    <View testID="map-surface" {...props}>
      {pins.map((_, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={`Pin ${getPinLabel(index)}`}
          onPress={() => onPinsPress(findOverlappingPins(pins, index))}
        />
      ))}
    </View>
  );
}

/** Ignores maxDate, so that a test can submit a future date. */
function TestDatePicker({onSelect}: DatePickerProps) {
  return <TextInput aria-label="Visit date" onChangeText={onSelect} />;
}

/** Returns the services of a phone with a fresh install, and a host that serves locales. */
export function createTestServices({locales = TEST_LOCALES, now = TEST_NOW} = {}) {
  const phone = createFakePhone(Date.parse(now));
  const datasetHost = createFakeDatasetHost(phone.device);
  datasetHost.publishLocales(locales);

  return {
    ...phone,
    datasetHost,
    diagnostics: {track: jest.fn()},
    storage: createMemoryStorage(),
    computeSha256: async (text: string) => computeSha256(text),
    DatePicker: TestDatePicker,
    MapSurface: TestMapSurface,
    SafeAreaProvider: FixedSafeAreaProvider,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

export function failAllWrites({storage}: TestServices) {
  storage.beforeWrite = () => {
    throw new Error('No space left on device');
  };
}
