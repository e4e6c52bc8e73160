import type {Locale} from '../../../domain/dataset/datasetSchema';
import {FavoriteRemovalProvider} from '../../../provider/FavoriteRemovalProvider';
import {BottomSheet, type SheetProps} from '../../modal/BottomSheet';
import {LocaleRow} from '../../section/LocaleRow';

interface Props extends SheetProps {
  locales: Locale[];
}

/** Lists the locales that share one spot. */
export function LocaleListModal({locales, ...sheetProps}: Props) {
  return (
    <BottomSheet title={`${locales.length} locales here`} hasToastHost {...sheetProps}>
      {/* iOS can present the confirmation only from inside the modal that is already presented. */}
      <FavoriteRemovalProvider>
        {locales.map(locale => (
          <LocaleRow key={locale.id} locale={locale} />
        ))}
      </FavoriteRemovalProvider>
    </BottomSheet>
  );
}
