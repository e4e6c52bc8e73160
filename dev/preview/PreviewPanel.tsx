import type {FakePhone} from '../fakes/createFakePhone';
import {FakeCallList} from './FakeCallList';
import {clearPreviewStorage} from './openPreviewStorage';

/** Defined by the dev server. */
declare const __USES_SAMPLE_DATA__: boolean;

const SCENARIO_QUERIES = {
  'Quezon City': '',
  Tokyo: 'position=35.6812,139.7671&timezone=Asia/Tokyo',
  'Los Angeles': 'position=34.0522,-118.2437&timezone=America/Los_Angeles&units=imperial',
  Dubai: 'position=25.2048,55.2708&timezone=Asia/Dubai',
  'Sunday, 5 AM': 'now=2027-01-09T21:00:00Z',
  Offline: 'network=offline',
  'Location denied': 'location=denied',
  'No location fix': 'location=timeout',
  'Notifications denied': 'notifications=denied',
  'Calendar denied': 'calendar=denied',
  'Updated dataset': 'dataset=updated',
  'Bad checksum': 'dataset=bad-checksum',
  'Host unreachable': 'dataset=unreachable',
  'No map key': 'map=missing',
};

interface Props {
  phone: FakePhone;
}

/** Shown beside the phone frame in a wide window. */
export function PreviewPanel({phone}: Props) {
  return (
    <>
      <h1>Dalo preview {__USES_SAMPLE_DATA__ && <mark>Sample data</mark>}</h1>
      <nav aria-label="Scenarios">
        {Object.entries(SCENARIO_QUERIES).map(([label, query]) => (
          <a key={label} href={`?${query}`} aria-current={location.search.slice(1) === query}>
            {label}
          </a>
        ))}
        <button onClick={() => void clearPreviewStorage().then(() => location.reload())}>Fresh install</button>
      </nav>
      <FakeCallList phone={phone} />
    </>
  );
}
