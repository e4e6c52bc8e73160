import type {BuildSettings} from '../config/buildSettings';
import type {DatasetHost} from '../services/DatasetHost';
import type {Spec as PlatformModule} from './specs/NativeDaloPlatform';

/** The default port of `npm run dev`, which runs on the same machine as Metro. */
const DEV_DATASET_PORT = 5173;

export function createDatasetHost(
  {manifestUrl, isDebugBuild}: BuildSettings,
  platformModule: Pick<PlatformModule, 'getDevServerHost'>,
): DatasetHost {
  const getDevManifestUrl = () =>
    `http://${platformModule.getDevServerHost() ?? 'localhost'}:${DEV_DATASET_PORT}/dataset/manifest.json`;

  return {
    manifestUrl: manifestUrl || getDevManifestUrl(),
    allowsHttp: isDebugBuild,
    fetch: (url, options) => fetch(url, options),
  };
}
