import {buildReleaseBundle} from './buildReleaseBundle';
import type {CheckContext} from './CheckContext';

const EXPECTED_MESSAGE = 'A release build requires an https DATASET_MANIFEST_URL';

const INVALID_BUILDS = [
  {platform: 'android', manifestUrl: ''},
  {platform: 'ios', manifestUrl: 'http://dataset.invalid/manifest.json'},
] as const;

/** Metro refuses to build a release bundle with a missing or cleartext manifest URL. */
export function checkManifestUrlGuard(context: CheckContext): string[] {
  return INVALID_BUILDS.flatMap(({platform, manifestUrl}) => {
    try {
      buildReleaseBundle(context, platform, manifestUrl);
    } catch (error) {
      if (error instanceof Error && error.message.includes(EXPECTED_MESSAGE)) {
        return [];
      }
      throw error;
    }
    return [`The ${platform} release bundle was built with DATASET_MANIFEST_URL="${manifestUrl}"`];
  });
}
