import {createHash} from 'node:crypto';
import {parseDataset} from '../../src/domain/dataset/parseDataset';
import {createDataset, createLocale, createSchedule} from '../../test/fixtures/datasetFixtures';
import {packageDataset} from './packageDataset';

const OPTIONS = {baseUrl: 'https://example.org/data/', generatedAt: '2027-01-08T00:00:00.000Z'};
const dataset = createDataset([
  createLocale({name: 'Santo Niño'}),
  createLocale({
    id: 'luna',
    updatedAt: '2026-11-02',
    schedules: [createSchedule({durationMin: 45, audience: 'children'})],
  }),
]);

describe('packageDataset', () => {
  it('derives the version and URL from the hash and the latest updatedAt', () => {
    const {manifest, text} = packageDataset(dataset, OPTIONS);
    const sha256 = createHash('sha256').update(text, 'utf8').digest('hex');

    expect(manifest).toEqual({
      version: `2026-12-30-${sha256.slice(0, 8)}`,
      generatedAt: '2027-01-08T00:00:00.000Z',
      url: `https://example.org/data/dataset-${sha256}.json`,
      sha256,
    });
  });

  it('keeps the version when only the options change', () => {
    const {manifest} = packageDataset(dataset, {baseUrl: 'https://example.com', generatedAt: '2030-01-01T00:00:00Z'});

    expect(manifest.version).toBe(packageDataset(dataset, OPTIONS).manifest.version);
  });

  it('omits schedule fields that equal their defaults', () => {
    expect(packageDataset(dataset, OPTIONS).text).toContain(
      '[{"dayOfWeek":0,"startTime":"10:00","language":"Filipino","type":"weekend"}]',
    );
  });

  it('writes text that the app parses back to the dataset', async () => {
    expect(await parseDataset(packageDataset(dataset, OPTIONS).text)).toEqual(dataset);
  });
});
