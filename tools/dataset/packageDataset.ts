import {createHash} from 'node:crypto';
import {
  datasetSchema,
  DEFAULT_AUDIENCE,
  DEFAULT_DURATION_MIN,
  type Dataset,
} from '../../src/domain/dataset/datasetSchema';
import {manifestSchema, type DatasetManifest} from '../../src/domain/dataset/manifestSchema';
import {getLatestUpdatedAt} from './getLatestUpdatedAt';

const VERSION_HASH_LENGTH = 8;

export interface PackageOptions {
  /** URL of the directory from which the host serves the dataset file. */
  baseUrl: string;
  /** ISO 8601 instant. */
  generatedAt: string;
}

export interface DatasetPackage {
  manifest: DatasetManifest;
  fileName: string;
  text: string;
}

function omitScheduleDefaults(key: string, value: unknown): unknown {
  const isDefault =
    (key === 'durationMin' && value === DEFAULT_DURATION_MIN) || (key === 'audience' && value === DEFAULT_AUDIENCE);
  return isDefault ? undefined : value;
}

/** Serializes dataset and describes it in a manifest. Throws when either violates the app's schema. */
export function packageDataset(dataset: Dataset, {baseUrl, generatedAt}: PackageOptions): DatasetPackage {
  // Parsing also puts the fields in the schema's order.
  const text = JSON.stringify(datasetSchema.parse(dataset), omitScheduleDefaults);
  const sha256 = createHash('sha256').update(text).digest('hex');
  const fileName = `dataset-${sha256}.json`;

  const manifest = manifestSchema.parse({
    version: `${getLatestUpdatedAt(dataset.locales)}-${sha256.slice(0, VERSION_HASH_LENGTH)}`,
    generatedAt,
    url: `${baseUrl.replace(/\/+$/, '')}/${fileName}`,
    sha256,
  });
  return {manifest, fileName, text};
}
