import path from 'node:path';
import type {CheckContext} from './CheckContext';
import {REACT_NATIVE_CLI_PATH, runCommand} from './runCommand';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

export function buildReleaseBundle(
  {projectRoot, outputDirectory}: CheckContext,
  platform: PlatformName,
  manifestUrl: string,
): {bundlePath: string; sourceMapPath: string} {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const args = [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Xcode and Gradle also leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ];

  runCommand(process.execPath, args, {cwd: projectRoot, env: {...process.env, DATASET_MANIFEST_URL: manifestUrl}});
  return {bundlePath, sourceMapPath};
}
