import styled from 'styled-components/native';
import type {Locale} from '../../../domain/dataset/datasetSchema';
import {formatCalendarDate} from '../../../domain/time/timeFormats';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {selectVisits} from '../../../provider/redux/slices/visitsSlice';
import {INSETS} from '../../../theme/metrics';
import {Column, Row} from '../../common/flexLayouts';
import {Tag} from '../../common/Tag';
import {ThemedText} from '../../common/ThemedText';

interface Props {
  locale: Locale;
  distanceText: string | undefined;
}

export function LocaleHeading({locale, distanceText}: Props) {
  const lastVisit = useAppSelector(state => selectVisits(state).find(visit => visit.localeId === locale.id));

  return (
    <Container $gap={4}>
      <ThemedText variant="title" role="heading">
        {locale.name}
      </ThemedText>
      <ThemedText variant="label" weight="regular" color="textSecondary" selectable>
        {locale.address}
      </ThemedText>
      <ThemedText variant="label" weight="regular" color="textSecondary">
        {distanceText !== undefined && (
          <>
            <ThemedText variant="label" color="accentText">
              {distanceText} away
            </ThemedText>
            {' · '}
          </>
        )}
        Last updated {formatCalendarDate(locale.updatedAt)}
      </ThemedText>
      {lastVisit && (
        <Row>
          <Tag label={`Last visited ${formatCalendarDate(lastVisit.visitedOn)}`} />
        </Row>
      )}
    </Container>
  );
}

const Container = styled(Column)`
  padding: 0 ${INSETS.text}px 14px;
`;
