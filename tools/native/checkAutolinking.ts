import {existsSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {PLATFORMS} from './buildReleaseBundle';
import type {CheckContext} from './CheckContext';
import {readPackageJson} from './readPackageJson';
import {REACT_NATIVE_CLI_PATH, runCommand} from './runCommand';

const cliConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({platforms: z.record(z.string(), z.object({}).nullable())})),
});

/** Every dependency that has native code is autolinked on both platforms. */
export function checkAutolinking({projectRoot}: CheckContext): string[] {
  const configJson = runCommand(process.execPath, [REACT_NATIVE_CLI_PATH, 'config'], {cwd: projectRoot});
  const linkedDependencies = cliConfigSchema.parse(JSON.parse(configJson)).dependencies;
  const nativeDependencyNames = Object.keys(readPackageJson(projectRoot).dependencies).filter(name =>
    PLATFORMS.some(platform => existsSync(path.join(projectRoot, 'node_modules', name, platform))),
  );

  return PLATFORMS.flatMap(platform =>
    nativeDependencyNames
      .filter(name => !linkedDependencies[name]?.platforms[platform])
      .map(name => `${name} is not autolinked on ${platform}`),
  );
}
