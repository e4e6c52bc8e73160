import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with the lowercase hexadecimal SHA-256 of text's UTF-8 encoding. Runs off the JS thread. */
  computeSha256(text: string): Promise<string>;
  /** False in an Android build with no Google Maps key. */
  isMapAvailable(): boolean;
  /** Stores preference ("system", "light" or "dark") for the next launch to apply before JS starts. */
  saveThemePreference(preference: string): void;
  /** Returns the phone's current UTC offset, positive east of Greenwich. */
  getUtcOffsetMinutes(): number;
  /** Returns the host name of the Metro server that the bundle came from, or null for an embedded bundle. */
  getDevServerHost(): string | null;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DaloPlatform');
