import {Row} from '../common/flexLayouts';
import type {IconName} from '../common/Icon';
import {IconTile} from './IconTile';
import {RowText} from './RowText';

interface Props {
  icon: IconName;
  title: string;
  description: string;
}

export function InfoItem({icon, title, description}: Props) {
  return (
    <Row $gap={14}>
      <IconTile icon={icon} />
      <RowText title={title} subtitle={description} />
    </Row>
  );
}
