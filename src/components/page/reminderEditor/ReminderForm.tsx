import {ScrollView, View} from 'react-native';
import styled from 'styled-components/native';
import {getScheduleId} from '../../../domain/dataset/getScheduleId';
import {describeFireTime} from '../../../domain/reminder/describeFireTime';
import {LEAD_TIME_LABELS} from '../../../domain/reminder/reminderRules';
import {LEAD_MINUTES_OPTIONS} from '../../../domain/saved/savedRecords';
import {formatTimezoneName} from '../../../domain/time/timeFormats';
import {useTimeContext} from '../../../hooks/dataset/useTimeContext';
import {INSETS} from '../../../theme/metrics';
import {Button} from '../../common/Button';
import {Column} from '../../common/flexLayouts';
import {SegmentedControl} from '../../common/SegmentedControl';
import {ThemedText} from '../../common/ThemedText';
import {ScreenFooter} from '../../layout/ScreenFooter';
import {InfoItem} from '../../section/InfoItem';
import {SectionHeader} from '../../section/SectionHeader';
import {SaveProblemModal} from './SaveProblemModal';
import {ServiceOption} from './ServiceOption';
import {useReminderForm, type ReminderFormOptions} from './useReminderForm';

const LEAD_TIME_OPTIONS = LEAD_MINUTES_OPTIONS.map(value => ({value, label: LEAD_TIME_LABELS[value]}));

export function ReminderForm(props: ReminderFormOptions) {
  const {locale} = props;
  const form = useReminderForm(props);
  const fireTimeText = describeFireTime({locale, schedule: form.schedule}, form.leadMinutes, useTimeContext());

  return (
    <>
      <ScrollView>
        <Heading $gap={2}>
          <ThemedText variant="heading">{locale.name}</ThemedText>
          <ThemedText variant="secondary" color="textSecondary">
            Repeats every week · {formatTimezoneName(locale.timezone)}
          </ThemedText>
        </Heading>
        {/* The lead time comes first, because a list of up to 22 services would push it out of sight. */}
        <SectionHeader title="Remind me before" />
        <LeadTimeSection $gap={14}>
          <SegmentedControl
            label="Remind me before"
            options={LEAD_TIME_OPTIONS}
            value={form.leadMinutes}
            onChange={form.setLeadMinutes}
          />
          <InfoItem icon="bell-ring-outline" title={fireTimeText.weeklyText} description={fireTimeText.firstText} />
        </LeadTimeSection>
        <SectionHeader title="Service" />
        <View role="radiogroup" aria-label="Service">
          {form.schedules.map(schedule => (
            <ServiceOption
              key={getScheduleId(locale.id, schedule)}
              schedule={schedule}
              reminder={form.findReminder(schedule)}
              isSelected={schedule === form.schedule}
              onPress={() => form.setSchedule(schedule)}
            />
          ))}
        </View>
      </ScrollView>
      <ScreenFooter hasDivider>
        <Button label="Save reminder" isBusy={form.isSaving} onPress={form.submitForm} />
        {form.deleteEditedReminder && !form.isSaving && (
          <Button label="Delete" variant="danger" onPress={form.deleteEditedReminder} />
        )}
      </ScreenFooter>
      <SaveProblemModal problem={form.problem} {...form.problemSheetProps} />
    </>
  );
}

const Heading = styled(Column)`
  padding: 0 ${INSETS.text}px 14px;
`;

const LeadTimeSection = styled(Column)`
  padding: ${INSETS.control}px;
`;
