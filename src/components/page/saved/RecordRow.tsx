import type {ReactNode} from 'react';
import styled from 'styled-components/native';
import type {LocaleReference} from '../../../domain/saved/savedRecords';
import {joinDefined} from '../../../domain/text/joinDefined';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {useOpenLocale} from '../../../hooks/navigation/useOpenLocale';
import {INSETS} from '../../../theme/metrics';
import {Row} from '../../common/flexLayouts';
import {Tag} from '../../common/Tag';
import {ThemedText} from '../../common/ThemedText';
import {ListRow, RowAccessory, TouchableRowBody} from '../../section/listRowParts';
import {RowText} from '../../section/RowText';

interface Props {
  reference: LocaleReference;
  leading: ReactNode;
  /** What leading shows, for screen readers. */
  leadingLabel?: string;
  subtitle: string;
  note?: string;
  /** Shown as an amber tag, unless the whole locale is no longer listed. */
  warning?: string;
  accessory?: ReactNode;
}

/** A saved record's row, which opens its locale. */
export function RecordRow({reference, leading, leadingLabel, subtitle, note, warning, accessory}: Props) {
  const locale = useDirectory().findLocaleById(reference.localeId);
  const openLocale = useOpenLocale(reference.localeId);
  const name = locale?.name ?? reference.localeName;
  const warningLabel = locale ? warning : 'No longer listed';

  return (
    <WrappingListRow>
      <Body
        $hasAccessory={accessory !== undefined}
        aria-label={joinDefined([name, leadingLabel, subtitle, note, warningLabel], ', ')}
        testID={`locale-row-${reference.localeId}`}
        onPress={openLocale}
      >
        {leading}
        <RowText title={name} subtitle={subtitle}>
          {Boolean(note) && <ThemedText variant="secondary">{note}</ThemedText>}
          {warningLabel !== undefined && (
            <TagLine>
              <Tag label={warningLabel} tone="warning" />
            </TagLine>
          )}
        </RowText>
      </Body>
      {accessory !== undefined && <RowAccessory>{accessory}</RowAccessory>}
    </WrappingListRow>
  );
}

/** With large text, a wide accessory moves under the body instead of squeezing it. */
const WrappingListRow = styled(ListRow)`
  flex-wrap: wrap;
  justify-content: flex-end;
`;

const Body = styled(TouchableRowBody)`
  flex: 1 0 72%;
  padding-right: ${({$hasAccessory}) => ($hasAccessory ? 8 : INSETS.text)}px;
`;

const TagLine = styled(Row)`
  margin-top: 2px;
`;
