import type {Locale} from '../../../domain/dataset/datasetSchema';
import {Button, RowButton} from '../../common/Button';
import {WrappingRow} from '../../common/flexLayouts';
import {Notice} from '../../common/Notice';
import {ThemedText} from '../../common/ThemedText';
import {SAVE_FAILED_MESSAGE} from '../../layout/toasts';
import {BottomSheet, SheetBody, type SheetProps} from '../BottomSheet';
import {useVisitForm} from './useVisitForm';
import {VisitDateField} from './VisitDateField';
import {VisitNoteField} from './VisitNoteField';

interface Props extends SheetProps {
  locale: Locale;
}

export function VisitModal({locale, isVisible, onClose}: Props) {
  const form = useVisitForm(locale, onClose);

  const discardPrompt = (
    <>
      <ThemedText variant="rowTitle" align="center" role="alert">
        Discard your note?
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
        {form.isFutureDate && (
          <Notice icon="calendar-alert" message="A visit can’t be in the future. Choose today or an earlier date." />
        )}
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
