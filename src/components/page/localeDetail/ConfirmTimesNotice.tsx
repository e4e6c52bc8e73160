import {CONFIRM_TIMES_NOTICE} from '../../../domain/schedule/scheduleFormats';
import {useServices} from '../../../hooks/services/useServices';
import {InsetNotice} from '../../common/Notice';
import {runWithErrorToast} from '../../layout/toasts';

interface Props {
  sourceUrl: string | undefined;
}

export function ConfirmTimesNotice({sourceUrl}: Props) {
  const {externalApps} = useServices();
  const openListing = (url: string) => runWithErrorToast(() => externalApps.openUrl(url), 'Couldn’t open the listing.');

  return (
    <InsetNotice
      icon="clock-alert-outline"
      message={CONFIRM_TIMES_NOTICE}
      action={sourceUrl === undefined ? undefined : {label: 'Open listing', onPress: () => openListing(sourceUrl)}}
    />
  );
}
