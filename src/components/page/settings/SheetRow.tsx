import {Icon, type IconName} from '../../common/Icon';
import {ListRow, TouchableRowBody} from '../../section/listRowParts';
import {RowText} from '../../section/RowText';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string | undefined;
  onPress: () => void;
}

/** A settings row that opens a sheet. */
export function SheetRow({icon, title, subtitle, onPress}: Props) {
  return (
    <ListRow>
      <TouchableRowBody aria-label={`${title}, ${subtitle}`} onPress={onPress}>
        <Icon name={icon} />
        <RowText title={title} subtitle={subtitle} />
        <Icon name="chevron-right" color="outline" />
      </TouchableRowBody>
    </ListRow>
  );
}
