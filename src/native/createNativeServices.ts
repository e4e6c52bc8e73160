import {SafeAreaProvider} from 'react-native-safe-area-context';
import {buildSettings} from '../config/buildSettings';
import {noOpDiagnostics} from '../services/Diagnostics';
import type {Services} from '../services/Services';
import {createAppearanceController} from './createAppearanceController';
import {createCalendarWriter} from './createCalendarWriter';
import {createDatasetHost} from './createDatasetHost';
import {createDatePicker} from './createDatePicker';
import {createExternalApps} from './createExternalApps';
import {createNotifier} from './createNotifier';
import {createStorageProvider} from './createStorageProvider';
import {createDevice} from './device/createDevice';
import {createLocationProvider} from './location/createLocationProvider';
import {NativeMapSurface} from './map/NativeMapSurface';
import notifierModule from './specs/NativeDaloNotifier';
import platformModule from './specs/NativeDaloPlatform';

/** Call once per process: some adapters configure their library globally. */
export function createNativeServices(): Services {
  return {
    appearance: createAppearanceController(platformModule),
    calendar: createCalendarWriter(),
    datasetHost: createDatasetHost(buildSettings, platformModule),
    device: createDevice(),
    diagnostics: noOpDiagnostics,
    externalApps: createExternalApps(),
    location: createLocationProvider(),
    notifier: createNotifier(notifierModule),
    storage: createStorageProvider(),
    computeSha256: text => platformModule.computeSha256(text),
    DatePicker: createDatePicker(platformModule),
    MapSurface: platformModule.isMapAvailable() ? NativeMapSurface : undefined,
    SafeAreaProvider,
  };
}
