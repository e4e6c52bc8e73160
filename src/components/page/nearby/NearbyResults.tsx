import {useEffect, useMemo} from 'react';
import {findNearbyLocales} from '../../../domain/geo/findNearbyLocales';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {Button} from '../../common/Button';
import {EmptyState} from '../../section/EmptyState';
import {FilterChips} from './FilterChips';
import {createServiceFilter, DEFAULT_SELECTION, type FilterSelection} from './filterSelection';
import {NearbyList} from './NearbyList';
import type {NearbyOrigin} from './useNearbyOrigin';

interface Props {
  origin: NearbyOrigin;
  selection: FilterSelection;
  onSelectionChange: (selection: FilterSelection) => void;
}

function formatNoMatchMessage({language, period}: FilterSelection): string {
  const languagePhrase = language === undefined ? '' : ` in ${language}`;
  return `No listed locale has a service${languagePhrase} ${period === 'today' ? 'later today' : 'this week'}.`;
}

export function NearbyResults({origin, selection, onSelectionChange}: Props) {
  const directory = useDirectory();
  const nowMs = useAppSelector(state => state.device.nowMs);
  const center = origin.kind === 'place' ? origin.place.center : origin.fix.position;
  const filter = useMemo(() => createServiceFilter(selection), [selection]);
  const result = useMemo(
    () => findNearbyLocales(directory, {origin: center, filter, nowMs}),
    [directory, center, filter, nowMs],
  );

  // Loaded after the first rows, so that the first filter change does not wait for it.
  useEffect(() => void directory.getScheduleIndex(), [directory]);

  // A new key returns the list to its top.
  const listKey = [origin.kind === 'place' && origin.place.id, selection.language, selection.period].join();

  return (
    <>
      <FilterChips selection={selection} onChange={onSelectionChange} />
      {result.matches.length > 0 ? (
        <NearbyList key={listKey} origin={origin} filter={filter} result={result} />
      ) : (
        <EmptyState icon="filter-off" title="No matching services" message={formatNoMatchMessage(selection)}>
          <Button label="Clear filters" onPress={() => onSelectionChange(DEFAULT_SELECTION)} />
        </EmptyState>
      )}
    </>
  );
}
