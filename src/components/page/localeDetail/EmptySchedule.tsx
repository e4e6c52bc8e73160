import {Row} from '../../common/flexLayouts';
import {IconTile} from '../../section/IconTile';
import {RowBody} from '../../section/listRowParts';
import {RowText} from '../../section/RowText';
import {SectionHeader} from '../../section/SectionHeader';

export function EmptySchedule() {
  return (
    <>
      <SectionHeader title="Weekly schedule" />
      <Row>
        <RowBody>
          <IconTile icon="calendar-question-outline" />
          <RowText title="Times aren’t published" subtitle="Ask the locale for its services before you go." />
        </RowBody>
      </Row>
    </>
  );
}
