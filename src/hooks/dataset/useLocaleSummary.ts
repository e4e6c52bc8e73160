import type {Locale} from '../../domain/dataset/datasetSchema';
import {summarizeLocale, type LocaleSummary, type SummaryOptions} from '../../domain/summary/summarizeLocale';
import {selectCurrentPosition} from '../../provider/redux/slices/locationSlice';
import {useAppSelector} from '../redux/reduxHooks';
import {useDirectory} from './useDirectory';
import {useTimeContext} from './useTimeContext';

/** options.devicePosition defaults to the current position. */
export function useLocaleSummary(locale: Locale, options: SummaryOptions = {}): LocaleSummary {
  const {countryNames} = useDirectory().summary;
  const timeContext = useTimeContext();
  const usesMetricSystem = useAppSelector(state => state.device.usesMetricSystem);
  const currentPosition = useAppSelector(selectCurrentPosition);

  return summarizeLocale(
    locale,
    {timeContext, countryNames, usesMetricSystem},
    {...options, devicePosition: options.devicePosition ?? currentPosition},
  );
}
