import {ScrollView} from 'react-native';
import type {Locale} from '../../../domain/dataset/datasetSchema';
import {createLocaleReference} from '../../../domain/saved/savedRecords';
import {useLocaleSummary} from '../../../hooks/dataset/useLocaleSummary';
import {ScreenFooter} from '../../layout/ScreenFooter';
import {ScreenHeader} from '../../layout/ScreenHeader';
import {FavoriteButton} from '../../section/FavoriteButton';
import {ConfirmTimesNotice} from './ConfirmTimesNotice';
import {LocaleActions} from './LocaleActions';
import {LocaleHeading} from './LocaleHeading';
import {NextServiceCard} from './NextServiceCard';
import {ShareButton} from './ShareButton';
import {WeeklySchedule} from './WeeklySchedule';

interface Props {
  locale: Locale;
  onBack: () => void;
}

export function ListedLocale({locale, onBack}: Props) {
  const summary = useLocaleSummary(locale);

  return (
    <>
      <ScreenHeader onBack={onBack}>
        <ShareButton locale={locale} />
        <FavoriteButton reference={createLocaleReference(locale)} testID="favorite-toggle" />
      </ScreenHeader>
      {/* The visit sheet is a child of this view, which would otherwise take the first tap to dismiss the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled">
        <LocaleHeading locale={locale} distanceText={summary.distance?.text} />
        <NextServiceCard locale={locale} summary={summary} />
        <LocaleActions locale={locale} />
        <ConfirmTimesNotice locale={locale} />
        <WeeklySchedule locale={locale} nextSchedule={summary.nextService?.schedule} />
        <ScreenFooter />
      </ScrollView>
    </>
  );
}
