import {useState} from 'react';
import styled from 'styled-components/native';
import type {LocaleReference} from '../../../domain/saved/savedRecords';
import {useFindNearby} from '../../../hooks/navigation/useFindNearby';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import type {RootState} from '../../../provider/redux/createAppStore';
import {selectFavorites} from '../../../provider/redux/slices/favoritesSlice';
import {selectReminders} from '../../../provider/redux/slices/remindersSlice';
import {selectVisits} from '../../../provider/redux/slices/visitsSlice';
import {INSETS} from '../../../theme/metrics';
import {Button} from '../../common/Button';
import {ThemedText} from '../../common/ThemedText';
import {ScreenHeader} from '../../layout/ScreenHeader';
import {EmptyState} from '../../section/EmptyState';
import {FavoriteButton} from '../../section/FavoriteButton';

interface Props {
  localeId: string;
  onBack: () => void;
}

function selectLocaleReference(state: RootState, localeId: string): LocaleReference | undefined {
  const records = [...selectFavorites(state), ...selectVisits(state), ...selectReminders(state)];
  return records.find(record => record.localeId === localeId);
}

/** A locale that a refresh removed. Only its saved records still know its name. */
export function UnlistedLocale({localeId, onBack}: Props) {
  // Kept in state, so the name stays on screen after the star removes the last record.
  const [reference] = useState(useAppSelector(state => selectLocaleReference(state, localeId)));
  const findNearby = useFindNearby();

  return (
    <>
      <ScreenHeader onBack={onBack}>
        {reference && <FavoriteButton reference={reference} testID="favorite-toggle" />}
      </ScreenHeader>
      {reference && (
        <Heading>
          <ThemedText variant="title" role="heading">
            {reference.localeName}
          </ThemedText>
          <ThemedText color="textSecondary">{reference.localeCity}</ThemedText>
        </Heading>
      )}
      <EmptyState
        icon="map-marker-question"
        title="No longer listed"
        message="This locale left the public directory, so it may have moved or merged. What you saved is kept."
      >
        <Button label="Find nearby" variant="outlined" onPress={findNearby} />
      </EmptyState>
    </>
  );
}

const Heading = styled.View`
  gap: 4px;
  padding: 0 ${INSETS.text}px;
`;
