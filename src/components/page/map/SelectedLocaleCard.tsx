import {Animated} from 'react-native';
import styled from 'styled-components/native';
import type {Locale} from '../../../domain/dataset/datasetSchema';
import {createLocaleReference} from '../../../domain/saved/savedRecords';
import {formatSummarySentence} from '../../../domain/summary/formatSummarySentence';
import {useAnimatedNumber} from '../../../hooks/animation/useAnimatedNumber';
import {useLocaleSummary} from '../../../hooks/dataset/useLocaleSummary';
import {useOpenLocale} from '../../../hooks/navigation/useOpenLocale';
import {useOpenDirections} from '../../../hooks/services/useOpenDirections';
import {INSETS, RADII} from '../../../theme/metrics';
import {RowButton} from '../../common/Button';
import {Row, WrappingRow} from '../../common/flexLayouts';
import {RaisedCard} from '../../common/RaisedCard';
import {ThemedText} from '../../common/ThemedText';
import {Touchable} from '../../common/Touchable';
import {FavoriteButton} from '../../section/FavoriteButton';
import {RowAccessory} from '../../section/listRowParts';
import {NextServiceLine} from '../../section/NextServiceLine';

const ENTRY_OFFSET_DP = 80;

interface Props {
  locale: Locale;
  onHeightChange: (height: number) => void;
}

export function SelectedLocaleCard({locale, onHeightChange}: Props) {
  const summary = useLocaleSummary(locale);
  const openLocale = useOpenLocale(locale.id);
  const openDirections = useOpenDirections(locale);
  const translateY = useAnimatedNumber(0, ENTRY_OFFSET_DP);

  return (
    <Frame style={{transform: [{translateY}]}} onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
      <RaisedCard aria-live="polite">
        <Row>
          <Summary aria-label={formatSummarySentence(summary)} testID={`locale-row-${locale.id}`} onPress={openLocale}>
            <ThemedText variant="figure">{locale.name}</ThemedText>
            <ThemedText variant="secondary" color="textSecondary">
              <ThemedText variant="secondary" weight="semiBold" color="accentText">
                {summary.distance?.text}
              </ThemedText>
              {summary.distance && ' · '}
              {summary.area}
            </ThemedText>
            <NextServiceLine summary={summary} />
          </Summary>
          <RowAccessory>
            <FavoriteButton reference={createLocaleReference(locale)} />
          </RowAccessory>
        </Row>
        <Actions $gap={10} $rowGap={10}>
          <RowButton label="Directions" icon="directions" onPress={openDirections} />
          <RowButton label="Details" variant="outlined" onPress={openLocale} />
        </Actions>
      </RaisedCard>
    </Frame>
  );
}

const Frame = styled(Animated.View)`
  padding-bottom: ${INSETS.control}px;
`;

const Summary = styled(Touchable)`
  flex: 1;
  gap: 2px;
  padding: ${INSETS.control}px 0 12px ${INSETS.control}px;
  border-radius: ${RADII.card}px;
`;

const Actions = styled(WrappingRow)`
  padding: 0 ${INSETS.control}px ${INSETS.control}px;
`;
