import styled from 'styled-components/native';
import {describeOccurrence} from '../../../domain/schedule/describeOccurrence';
import type {ServiceOccurrence} from '../../../domain/schedule/findNextService';
import {formatLanguages} from '../../../domain/schedule/formatLanguages';
import {
  formatLanguagesAndAudience,
  formatServiceType,
  formatWeeklyTime,
} from '../../../domain/schedule/scheduleFormats';
import {useTimeContext} from '../../../hooks/dataset/useTimeContext';
import {IconButton} from '../../common/IconButton';
import {ThemedText} from '../../common/ThemedText';
import {ClockTime} from '../../section/ClockTime';
import {ListRow, RowAccessory, RowBody} from '../../section/listRowParts';

interface Props {
  /** The service's next occurrence. */
  occurrence: ServiceOccurrence;
  isNext: boolean;
  isInCalendar: boolean;
  onAddToCalendar: () => void;
}

export function ScheduleRow({occurrence, isNext, isInCalendar, onAddToCalendar}: Props) {
  const timeContext = useTimeContext();
  const {schedule} = occurrence;
  const {deviceTime} = describeOccurrence(occurrence, timeContext);
  const serviceName = `${formatWeeklyTime(schedule, timeContext.uses24HourClock)}, ${formatLanguagesAndAudience(schedule)}`;

  return (
    <ListRow $isHighlighted={isNext}>
      <Body $hasAccessory accessible>
        <TimeColumn>
          <ClockTime time={schedule.startTime} size="row" />
        </TimeColumn>
        <DetailColumn>
          <ThemedText weight="medium">{formatLanguages(schedule)}</ThemedText>
          <ThemedText variant="secondary" color="textSecondary">
            {formatServiceType(schedule)}
            {isNext && ' · '}
            {isNext && (
              <ThemedText variant="secondary" weight="bold" color="accentText">
                Next
              </ThemedText>
            )}
          </ThemedText>
          {deviceTime !== undefined && (
            <ThemedText variant="secondary" color="textSecondary">
              {deviceTime}
            </ThemedText>
          )}
        </DetailColumn>
      </Body>
      <RowAccessory>
        <IconButton
          icon={isInCalendar ? 'calendar-check' : 'calendar-plus-outline'}
          label={`${isInCalendar ? 'Added' : 'Add'} to calendar: ${serviceName}`}
          color="accentText"
          onPress={onAddToCalendar}
        />
      </RowAccessory>
    </ListRow>
  );
}

const Body = styled(RowBody)`
  flex-wrap: wrap;
  row-gap: 2px;
`;

const TimeColumn = styled.View`
  min-width: 86px;
`;

const DetailColumn = styled.View`
  flex: 1 0 150px;
`;
