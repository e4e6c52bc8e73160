import styled, {css} from 'styled-components/native';
import {INSETS} from '../../theme/metrics';
import {Row} from '../common/flexLayouts';
import {Touchable} from '../common/Touchable';

interface BodyProps {
  /** Set when a RowAccessory follows, which brings its own inset. */
  $hasAccessory?: boolean;
}

/** A full-width row with a divider. It holds a RowBody or a TouchableRowBody, then optionally a RowAccessory. */
export const ListRow = styled(Row)<{$isHighlighted?: boolean}>`
  border-bottom-width: 1px;
  border-bottom-color: ${({theme}) => theme.colors.divider};
  background-color: ${({theme, $isHighlighted}) => ($isHighlighted ? theme.colors.accentBackground : 'transparent')};
`;

const bodyStyle = css<BodyProps>`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 14px;
  min-height: 56px;
  padding: 12px ${({$hasAccessory}) => ($hasAccessory ? 0 : INSETS.text)}px 12px ${INSETS.text}px;
`;

export const RowBody = styled.View<BodyProps>`
  ${bodyStyle}
`;

export const TouchableRowBody = styled(Touchable)<BodyProps>`
  ${bodyStyle}
`;

/** A second control, outside the body so that screen readers reach it separately. */
export const RowAccessory = styled.View`
  padding-right: 8px;
`;
