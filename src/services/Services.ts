import type {ComponentType, PropsWithChildren} from 'react';
import type {AppearanceController} from './AppearanceController';
import type {CalendarWriter} from './CalendarWriter';
import type {DatasetHost} from './DatasetHost';
import type {DatePickerProps} from './DatePickerProps';
import type {Device} from './Device';
import type {Diagnostics} from './Diagnostics';
import type {ExternalApps} from './ExternalApps';
import type {StorageProvider} from './KeyValueStore';
import type {LocationProvider} from './LocationProvider';
import type {MapSurfaceProps} from './MapSurfaceProps';
import type {Notifier} from './Notifier';

/** The services that have no UI. Thunks depend on these alone. */
export interface CoreServices {
  appearance: AppearanceController;
  calendar: CalendarWriter;
  datasetHost: DatasetHost;
  device: Device;
  diagnostics: Diagnostics;
  externalApps: ExternalApps;
  location: LocationProvider;
  notifier: Notifier;
  storage: StorageProvider;
  /** Returns the lowercase hexadecimal SHA-256 of text's UTF-8 encoding. */
  computeSha256: (text: string) => Promise<string>;
}

/** Everything the app needs from the phone. An entry point passes one implementation to App. */
export interface Services extends CoreServices {
  DatePicker: ComponentType<DatePickerProps>;
  /** Undefined in an Android build with no Google Maps key, where mounting a map crashes the process. */
  MapSurface: ComponentType<MapSurfaceProps> | undefined;
  /** Provides the contexts of react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
