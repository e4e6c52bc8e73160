import {DATASET_MANIFEST_URL} from '@env';

export interface BuildSettings {
  /** Can be empty or undefined only in a debug build: metro.config.js rejects a release bundle without it. */
  manifestUrl: string | undefined;
  isDebugBuild: boolean;
}

export const buildSettings: BuildSettings = {manifestUrl: DATASET_MANIFEST_URL, isDebugBuild: __DEV__};
