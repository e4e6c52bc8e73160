import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {buildDataset} from './buildDataset';
import {packageDataset} from './packageDataset';
import {parseArguments} from './parseArguments';

/** Runs dataset:build. Throws before the first write when the arguments or the input have an error. */
export function runBuildCommand(args: string[], logger: Pick<Console, 'log' | 'warn'>): void {
  const {inputDirectory, outputDirectory, baseUrl} = parseArguments(args);
  const {dataset, warnings} = buildDataset(inputDirectory);
  const {manifest, fileName, text} = packageDataset(dataset, {baseUrl, generatedAt: new Date().toISOString()});

  // The manifest is written last, so that it never refers to a missing file.
  mkdirSync(outputDirectory, {recursive: true});
  writeFileSync(join(outputDirectory, fileName), text);
  writeFileSync(join(outputDirectory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);

  warnings.forEach(warning => logger.warn(`Warning: ${warning}`));
  if (!baseUrl.startsWith('https://')) {
    logger.warn(`Warning: release builds accept only https, and --base-url is "${baseUrl}"`);
  }
  const serviceCount = dataset.locales.flatMap(({schedules}) => schedules).length;
  const gzippedKb = Math.ceil(gzipSync(text).length / 1000);
  logger.log(`Version ${manifest.version}: ${dataset.locales.length} locales, ${serviceCount} services`);
  logger.log(`Wrote manifest.json and ${fileName} (${gzippedKb} KB gzipped) to ${outputDirectory}`);
}
