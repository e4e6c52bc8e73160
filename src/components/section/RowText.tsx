import type {ReactNode} from 'react';
import {FlexColumn} from '../common/flexLayouts';
import {ThemedText} from '../common/ThemedText';

interface Props {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Further lines. */
  children?: ReactNode;
}

export function RowText({title, subtitle, children}: Props) {
  return (
    <FlexColumn $gap={1}>
      <ThemedText variant="rowTitle">{title}</ThemedText>
      {subtitle !== undefined && (
        <ThemedText variant="secondary" color="textSecondary">
          {subtitle}
        </ThemedText>
      )}
      {children}
    </FlexColumn>
  );
}
