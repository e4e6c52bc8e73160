import {useIsFocused} from '@react-navigation/native';
import type {Locale} from '../../../domain/dataset/datasetSchema';
import {BottomSheet, type SheetProps} from '../../modal/BottomSheet';
import {LocaleRow} from '../../section/LocaleRow';

interface Props extends SheetProps {
  locales: Locale[];
}

/** Lists the locales that share one spot. It is hidden while one of them is open, which it would otherwise cover. */
export function LocaleListModal({locales, isVisible, onClose}: Props) {
  const isFocused = useIsFocused();

  return (
    <BottomSheet title={`${locales.length} locales here`} isVisible={isVisible && isFocused} onClose={onClose}>
      {locales.map(locale => (
        <LocaleRow key={locale.id} locale={locale} />
      ))}
    </BottomSheet>
  );
}
