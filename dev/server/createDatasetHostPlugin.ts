import type {Plugin} from 'vite';
import type {Dataset} from '../../src/domain/dataset/datasetSchema';
import type {DatasetManifest} from '../../src/domain/dataset/manifestSchema';
import {packageDataset} from '../../tools/dataset/packageDataset';
import {datasetVariantSchema} from '../preview/scenarioSchema';
import {createUpdatedDataset} from './createUpdatedDataset';

const BASE_PATH = '/dataset';

/** Serves BASE_PATH/manifest.json and the files that it names. The manifest takes a `variant` query parameter. */
export function createDatasetHostPlugin(dataset: Dataset): Plugin {
  const generatedAt = new Date().toISOString();
  const textsByPath = new Map<string, string>();

  // The dataset URL follows the request's origin, so that it also resolves from a phone or an emulator.
  const publishDataset = (content: Dataset, origin: string) => {
    const {manifest, fileName, text} = packageDataset(content, {baseUrl: origin + BASE_PATH, generatedAt});
    textsByPath.set(`/${fileName}`, text);
    return manifest;
  };

  const createManifest = ({origin, searchParams}: URL): DatasetManifest | undefined => {
    switch (datasetVariantSchema.parse(searchParams.get('variant') ?? 'current')) {
      case 'current':
        return publishDataset(dataset, origin);
      case 'updated':
        return publishDataset(createUpdatedDataset(dataset), origin);
      case 'bad-checksum':
        return {...publishDataset(dataset, origin), version: 'bad-checksum', sha256: '0'.repeat(64)};
      case 'unreachable':
        return undefined;
    }
  };

  const getResponseBody = (url: URL): string | undefined => {
    if (url.pathname !== '/manifest.json') {
      return textsByPath.get(url.pathname);
    }
    const manifest = createManifest(url);
    return manifest && JSON.stringify(manifest);
  };

  return {
    name: 'dataset-host',
    configureServer(server) {
      server.middlewares.use(BASE_PATH, (request, response) => {
        const body = getResponseBody(new URL(request.url ?? '/', `http://${request.headers.host}`));
        response.writeHead(body === undefined ? 503 : 200, {'Content-Type': 'application/json; charset=utf-8'});
        response.end(body);
      });
    },
  };
}
