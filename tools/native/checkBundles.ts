import path from 'node:path';
import {z} from 'zod';
import {buildReleaseBundle, PLATFORMS, type PlatformName} from './buildReleaseBundle';
import type {CheckContext} from './CheckContext';
import {readText} from './projectFiles';
import {runCommand} from './runCommand';

const MANIFEST_URL = 'https://dataset.invalid/manifest.json';
const DEVELOPMENT_PATH_PATTERN = /^(benchmark|dev|test|tools)[\\/]/;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Metro writes an index map with one section per module. */
const sourceMapSchema = z.object({sections: z.array(z.object({map: z.object({sources: z.array(z.string())})}))});

function compileBytecode(projectRoot: string, bundlePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (hermescPath === undefined) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }

  const executablePath = path.join(projectRoot, 'node_modules/hermes-compiler/hermesc', hermescPath);
  runCommand(executablePath, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath], {cwd: projectRoot});
}

function checkBundle(context: CheckContext, platform: PlatformName): string[] {
  const {bundlePath, sourceMapPath} = buildReleaseBundle(context, platform, MANIFEST_URL);
  compileBytecode(context.projectRoot, bundlePath);

  const {sections} = sourceMapSchema.parse(JSON.parse(readText(sourceMapPath)));
  const problems = sections
    .flatMap(section => section.map.sources)
    .map(sourcePath => path.relative(context.projectRoot, sourcePath))
    .filter(sourcePath => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
    .map(sourcePath => `The ${platform} bundle contains ${sourcePath}`);

  if (!readText(bundlePath).includes(MANIFEST_URL)) {
    problems.push(`The ${platform} bundle does not contain the value of DATASET_MANIFEST_URL`);
  }
  return problems;
}

/** Both release bundles compile to Hermes bytecode and contain no development code. */
export function checkBundles(context: CheckContext): string[] {
  return PLATFORMS.flatMap(platform => checkBundle(context, platform));
}
