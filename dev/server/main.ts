import path from 'node:path';
import {parseArgs} from 'node:util';
import {createServer} from 'vite';
import {buildDataset} from '../../tools/dataset/buildDataset';
import {getErrorMessage} from '../../tools/dataset/getErrorMessage';
import {createViteConfig} from './createViteConfig';

const DEFAULT_PORT = '5173';
/** "localhost" can bind IPv6 alone, which the Android emulator cannot reach. */
const DEFAULT_HOST = '127.0.0.1';
const SAMPLE_DIRECTORY = path.resolve('dev/sample');

async function startDevServer(): Promise<void> {
  const {values} = parseArgs({
    options: {port: {type: 'string', default: DEFAULT_PORT}, host: {type: 'string', default: DEFAULT_HOST}},
  });
  const inputDirectory = process.env.DATASET_INPUT_DIRECTORY || SAMPLE_DIRECTORY;

  const {dataset} = buildDataset(inputDirectory);
  console.log(`Serving ${dataset.locales.length} locales from ${inputDirectory}`);

  const server = await createServer({
    ...createViteConfig(dataset, inputDirectory === SAMPLE_DIRECTORY),
    server: {port: Number(values.port), host: values.host},
  });
  await server.listen();
  server.printUrls();
}

startDevServer().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
