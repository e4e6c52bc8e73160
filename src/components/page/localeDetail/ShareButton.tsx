import type {Locale} from '../../../domain/dataset/datasetSchema';
import {formatShareText} from '../../../domain/share/formatShareText';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {useServices} from '../../../hooks/services/useServices';
import {IconButton} from '../../common/IconButton';
import {runWithErrorToast} from '../../layout/toasts';

interface Props {
  locale: Locale;
}

export function ShareButton({locale}: Props) {
  const {externalApps} = useServices();
  const uses24HourClock = useAppSelector(state => state.device.uses24HourClock);

  const shareLocale = () =>
    runWithErrorToast(
      () => externalApps.shareText(formatShareText(locale, uses24HourClock)),
      'Couldn’t share. Please try again.',
    );

  return <IconButton icon="share-variant-outline" label="Share" onPress={shareLocale} />;
}
