import {useSheet} from '../../../hooks/modal/useSheet';
import {Row} from '../../common/flexLayouts';
import {LogoMark} from '../../common/LogoMark';
import {BottomSheet, SheetBody} from '../../modal/BottomSheet';
import {Disclaimer} from '../../section/Disclaimer';
import {InfoItem} from '../../section/InfoItem';
import {RowText} from '../../section/RowText';
import {SheetRow} from './SheetRow';

const TITLE = 'About Dalo';

export function AboutRow() {
  const {openSheet, sheetProps} = useSheet();

  return (
    <>
      <SheetRow
        icon="information-outline"
        title={TITLE}
        subtitle="Not affiliated with the central office"
        onPress={openSheet}
      />
      <BottomSheet title={TITLE} {...sheetProps}>
        <SheetBody $gap={18}>
          <Row $gap={14}>
            <LogoMark size={44} />
            <RowText
              title="From “dumalo”, to attend"
              subtitle="Made for Iglesia Ni Cristo members who are away from home."
            />
          </Row>
          <Disclaimer />
          <InfoItem
            icon="shield-lock-outline"
            title="No account, no tracking"
            description="Dalo never sends your position. The map provider sees the area you view on the map."
          />
          <InfoItem
            icon="cellphone"
            title="Saved on this device"
            description="Favorites, visits and reminders stay here, and in your phone’s own backups."
          />
        </SheetBody>
      </BottomSheet>
    </>
  );
}
