import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {ScreenContainer} from '../../layout/ScreenContainer';
import type {StackScreenProps} from '../../navigator/routes';
import {ListedLocale} from './ListedLocale';
import {UnlistedLocale} from './UnlistedLocale';

export function LocaleDetailScreen({route, navigation}: StackScreenProps<'LocaleDetail'>) {
  const {localeId} = route.params;
  const locale = useDirectory().findLocaleById(localeId);
  const goBack = () => navigation.goBack();

  // A notification tap can change localeId while this screen is open. The key then resets its sheets and scroll.
  return (
    <ScreenContainer key={localeId}>
      {locale ? (
        <ListedLocale locale={locale} onBack={goBack} />
      ) : (
        <UnlistedLocale localeId={localeId} onBack={goBack} />
      )}
    </ScreenContainer>
  );
}
