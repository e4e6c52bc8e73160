import {useNavigation} from '@react-navigation/native';
import styled from 'styled-components/native';
import type {Locale} from '../../../domain/dataset/datasetSchema';
import {useSheet} from '../../../hooks/modal/useSheet';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {selectLocaleReminders} from '../../../provider/redux/slices/remindersSlice';
import {INSETS} from '../../../theme/metrics';
import {RowButton} from '../../common/Button';
import {WrappingRow} from '../../common/flexLayouts';
import {VisitModal} from '../../modal/visit/VisitModal';

interface Props {
  locale: Locale;
}

export function LocaleActions({locale}: Props) {
  const navigation = useNavigation();
  const {openSheet, sheetProps} = useSheet();
  const hasReminder = useAppSelector(state =>
    selectLocaleReminders(state, locale.id).some(({enabled, status}) => enabled && status === 'active'),
  );

  return (
    <>
      <Container $gap={10} $rowGap={10}>
        {locale.schedules.length > 0 && (
          <RowButton
            label="Reminder"
            icon={hasReminder ? 'bell-ring' : 'bell-outline'}
            variant="outlined"
            onPress={() => navigation.navigate('ReminderEditor', {localeId: locale.id})}
          />
        )}
        <RowButton label="Mark visited" icon="check-circle-outline" variant="outlined" onPress={openSheet} />
      </Container>
      <VisitModal locale={locale} {...sheetProps} />
    </>
  );
}

const Container = styled(WrappingRow)`
  margin: 0 ${INSETS.control}px 12px;
`;
