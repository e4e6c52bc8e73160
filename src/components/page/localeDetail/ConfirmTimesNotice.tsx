import type {Locale} from '../../../domain/dataset/datasetSchema';
import {CONFIRM_TIMES_NOTICE} from '../../../domain/schedule/scheduleFormats';
import {useServices} from '../../../hooks/services/useServices';
import {InsetNotice} from '../../common/Notice';
import {runWithErrorToast} from '../../layout/toasts';

const NO_SCHEDULE_NOTICE = 'Times aren’t published. Please ask the locale before attending.';

interface Props {
  locale: Locale;
}

export function ConfirmTimesNotice({locale: {schedules, sourceUrl}}: Props) {
  const {externalApps} = useServices();
  const openListing = (url: string) => runWithErrorToast(() => externalApps.openUrl(url), 'Couldn’t open the listing.');

  return (
    <InsetNotice
      icon="clock-alert-outline"
      message={schedules.length > 0 ? CONFIRM_TIMES_NOTICE : NO_SCHEDULE_NOTICE}
      action={sourceUrl === undefined ? undefined : {label: 'Open listing', onPress: () => openListing(sourceUrl)}}
    />
  );
}
