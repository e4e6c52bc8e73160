import type {ReactNode} from 'react';
import styled from 'styled-components/native';
import {INSETS, RADII} from '../../theme/metrics';
import {Column, FlexColumn, Row} from '../common/flexLayouts';
import {Spinner} from '../common/Spinner';
import {ListRow, RowBody} from './listRowParts';
import {RowText} from './RowText';

const TITLE_WIDTH_PERCENTAGES = [55, 70, 45, 62, 50, 66];

interface Props {
  title: string;
  message: string;
  /** Controls that stay usable while loading. */
  children?: ReactNode;
}

/** A status card above skeleton rows. */
export function LoadingRows({title, message, children}: Props) {
  return (
    <Container>
      <StatusCard $gap={16}>
        <Row $gap={16} aria-live="polite" aria-busy>
          <Spinner />
          <RowText title={title} subtitle={message} />
        </Row>
        {children}
      </StatusCard>
      {TITLE_WIDTH_PERCENTAGES.map(widthPercentage => (
        <ListRow key={widthPercentage} aria-hidden>
          <RowBody>
            <SkeletonTile />
            <FlexColumn $gap={10}>
              <SkeletonLine $widthPercentage={widthPercentage} />
              <SkeletonLine $widthPercentage={85} />
              <SkeletonLine $widthPercentage={40} />
            </FlexColumn>
          </RowBody>
        </ListRow>
      ))}
    </Container>
  );
}

const Container = styled.ScrollView`
  flex: 1;
`;

const StatusCard = styled(Column)`
  margin: 4px ${INSETS.control}px 8px;
  padding: ${INSETS.text}px;
  border-radius: ${RADII.card}px;
  background-color: ${({theme}) => theme.colors.accentBackground};
`;

const SkeletonTile = styled.View`
  width: 52px;
  height: 52px;
  border-radius: ${RADII.button}px;
  background-color: ${({theme}) => theme.colors.divider};
`;

const SkeletonLine = styled.View<{$widthPercentage: number}>`
  width: ${({$widthPercentage}) => $widthPercentage}%;
  height: 12px;
  border-radius: ${RADII.tag}px;
  background-color: ${({theme}) => theme.colors.divider};
`;
