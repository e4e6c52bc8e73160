import styled from 'styled-components/native';
import type {LocaleSummary} from '../../domain/summary/summarizeLocale';
import {WrappingRow} from '../common/flexLayouts';
import {Tag} from '../common/Tag';
import {ThemedText} from '../common/ThemedText';

interface Props {
  summary: LocaleSummary;
}

export function NextServiceLine({summary: {nextService, missingServiceText}}: Props) {
  if (!nextService) {
    return (
      <ThemedText variant="secondary" weight="semiBold" color="textSecondary">
        {missingServiceText}
      </ThemedText>
    );
  }

  return (
    <>
      <Line $gap={8} $rowGap={2}>
        <ThemedText variant="label">
          {nextService.day}, {nextService.time}
        </ThemedText>
        {nextService.tags.map(tag => (
          <Tag key={tag} label={tag} />
        ))}
      </Line>
      {nextService.deviceTime !== undefined && (
        <ThemedText variant="secondary" color="textSecondary">
          {nextService.deviceTime}
        </ThemedText>
      )}
    </>
  );
}

const Line = styled(WrappingRow)`
  margin-top: 2px;
`;
