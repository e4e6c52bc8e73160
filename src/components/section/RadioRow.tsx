import {joinDefined} from '../../domain/text/joinDefined';
import {Icon} from '../common/Icon';
import {ThemedText} from '../common/ThemedText';
import {ListRow, TouchableRowBody} from './listRowParts';
import {RowText} from './RowText';

interface Props {
  title: string;
  subtitle?: string;
  /** An emphasized last line. */
  status?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({title, subtitle, status, isSelected, onPress}: Props) {
  return (
    <ListRow $isHighlighted={isSelected}>
      <TouchableRowBody
        role="radio"
        aria-label={joinDefined([title, subtitle, status], ', ')}
        aria-checked={isSelected}
        onPress={onPress}
      >
        <RowText title={title} subtitle={subtitle}>
          {status !== undefined && (
            <ThemedText variant="secondary" weight="semiBold" color="accentText">
              {status}
            </ThemedText>
          )}
        </RowText>
        {isSelected ? <Icon name="check-circle" /> : <Icon name="circle-outline" color="outline" />}
      </TouchableRowBody>
    </ListRow>
  );
}
