import type {DatasetHost} from '../../src/services/DatasetHost';
import {noOpDiagnostics} from '../../src/services/Diagnostics';
import type {Services} from '../../src/services/Services';
import type {FakePhone} from '../fakes/createFakePhone';
import {PreviewMapSurface} from '../map/PreviewMapSurface';
import {openPreviewStorage} from './openPreviewStorage';
import {PreviewDatePicker} from './PreviewDatePicker';
import {PreviewSafeAreaProvider} from './PreviewSafeAreaProvider';
import type {Scenario} from './scenarioSchema';

async function computeSha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

function createDatasetHost({device}: FakePhone, scenario: Scenario): DatasetHost {
  return {
    manifestUrl: `${location.origin}/dataset/manifest.json?variant=${scenario.dataset}`,
    allowsHttp: true,
    fetch: (url, options) =>
      device.isOnline ? fetch(url, options) : Promise.reject(new TypeError('Network request failed')),
  };
}

export async function createPreviewServices(phone: FakePhone, scenario: Scenario): Promise<Services> {
  return {
    ...phone,
    datasetHost: createDatasetHost(phone, scenario),
    diagnostics: noOpDiagnostics,
    storage: await openPreviewStorage(scenario.storage === 'full'),
    computeSha256,
    DatePicker: PreviewDatePicker,
    MapSurface: scenario.map === 'available' ? PreviewMapSurface : undefined,
    SafeAreaProvider: PreviewSafeAreaProvider,
  };
}
