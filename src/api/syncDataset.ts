import type {Dataset} from '../domain/dataset/datasetSchema';
import {manifestSchema, type DatasetManifest} from '../domain/dataset/manifestSchema';
import {parseDataset} from '../domain/dataset/parseDataset';
import type {DatasetHost} from '../services/DatasetHost';
import type {Services} from '../services/Services';
import type {DatasetStorage} from '../storage/dataset/datasetStorage';
import {downloadText} from './downloadText';

type SyncServices = Pick<Services, 'datasetHost' | 'computeSha256'>;

export type SyncResult = 'updated' | 'unchanged';

async function downloadManifest(host: DatasetHost): Promise<DatasetManifest> {
  return manifestSchema.parse(JSON.parse(await downloadText(host, host.manifestUrl, 'no-store')));
}

async function downloadDataset(services: SyncServices, manifest: DatasetManifest): Promise<Dataset> {
  const text = await downloadText(services.datasetHost, manifest.url, 'default');
  const actualSha256 = await services.computeSha256(text);
  if (actualSha256 !== manifest.sha256) {
    throw new Error(`sha256 mismatch: expected ${manifest.sha256}, received ${actualSha256}`);
  }
  return parseDataset(text);
}

/** Replaces the stored dataset when the host's version differs. On rejection the stored dataset is unchanged. */
export async function syncDataset(services: SyncServices, datasetStorage: DatasetStorage): Promise<SyncResult> {
  const manifest = await downloadManifest(services.datasetHost);
  if (manifest.version === datasetStorage.getIntactDirectory()?.summary.version) {
    return 'unchanged';
  }

  await datasetStorage.replaceDataset(await downloadDataset(services, manifest), manifest);
  return 'updated';
}
