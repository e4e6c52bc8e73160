import type {Locale} from '../../../domain/dataset/datasetSchema';
import {useAnnouncement} from '../../../hooks/accessibility/useAnnouncement';
import {Button, RowButton} from '../../common/Button';
import {WrappingRow} from '../../common/flexLayouts';
import {Notice} from '../../common/Notice';
import {ThemedText} from '../../common/ThemedText';
import {SAVE_FAILED_MESSAGE} from '../../layout/toasts';
import {BottomSheet, SheetBody, type SheetProps} from '../BottomSheet';
import {useVisitForm} from './useVisitForm';
import {VisitDateField} from './VisitDateField';
import {VisitNoteField} from './VisitNoteField';

const DISCARD_PROMPT = 'Discard your note?';
const FUTURE_DATE_MESSAGE = 'A visit can’t be in the future. Choose today or an earlier date.';

interface Props extends SheetProps {
  locale: Locale;
}

export function VisitModal({locale, isVisible, onClose}: Props) {
  const form = useVisitForm(locale, onClose);
  useAnnouncement(DISCARD_PROMPT, form.status === 'confirmingDiscard');
  useAnnouncement(SAVE_FAILED_MESSAGE, form.status === 'saveFailed');
  useAnnouncement(FUTURE_DATE_MESSAGE, form.isFutureDate);

  const discardPrompt = (
    <>
      <ThemedText variant="rowTitle" align="center">
        {DISCARD_PROMPT}
      </ThemedText>
      <WrappingRow $gap={10} $rowGap={10}>
        <RowButton label="Discard" variant="danger" onPress={form.closeForm} />
        <RowButton label="Keep editing" onPress={() => form.updateDraft({})} />
      </WrappingRow>
    </>
  );

  const saveControls = (
    <>
      {form.status === 'saveFailed' && <Notice icon="alert-circle-outline" message={SAVE_FAILED_MESSAGE} />}
      <Button label={form.isEditing ? 'Update visit' : 'Save visit'} onPress={form.submitForm} />
    </>
  );

  return (
    <BottomSheet
      title="Mark visited"
      footer={form.status === 'confirmingDiscard' ? discardPrompt : saveControls}
      isVisible={isVisible}
      onClose={form.requestClose}
    >
      <SheetBody $gap={12}>
        <VisitDateField date={form.date} dates={form.dates} onChange={date => form.updateDraft({date})} />
        {form.isFutureDate && <Notice icon="calendar-alert" message={FUTURE_DATE_MESSAGE} />}
        {form.isEditing && (
          <ThemedText variant="secondary" color="textSecondary">
            You already marked this date. Saving updates its note.
          </ThemedText>
        )}
        <VisitNoteField note={form.note} onChange={note => form.updateDraft({note})} />
      </SheetBody>
    </BottomSheet>
  );
}
