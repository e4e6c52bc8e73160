import styled from 'styled-components/native';
import type {Locale} from '../../../domain/dataset/datasetSchema';
import {createLocaleReference} from '../../../domain/saved/savedRecords';
import {formatSummarySentence} from '../../../domain/summary/formatSummarySentence';
import type {SummaryOptions} from '../../../domain/summary/summarizeLocale';
import {joinDefined} from '../../../domain/text/joinDefined';
import {useLocaleSummary} from '../../../hooks/dataset/useLocaleSummary';
import {useOpenLocale} from '../../../hooks/navigation/useOpenLocale';
import {useOpenDirections} from '../../../hooks/services/useOpenDirections';
import {INSETS} from '../../../theme/metrics';
import {Column, Row} from '../../common/flexLayouts';
import {IconButton} from '../../common/IconButton';
import {ThemedText} from '../../common/ThemedText';
import {Touchable} from '../../common/Touchable';
import {FavoriteButton} from '../../section/FavoriteButton';
import {HeroCard} from '../../section/HeroCard';
import {HeroService} from '../../section/HeroService';

interface Props extends SummaryOptions {
  locale: Locale;
  /** True when the list is centered on a searched place. The distance is still from the device. */
  isNearPlace: boolean;
}

export function NearestLocaleCard({locale, isNearPlace, ...summaryOptions}: Props) {
  const summary = useLocaleSummary(locale, summaryOptions);
  const openLocale = useOpenLocale(locale.id);
  const openDirections = useOpenDirections(locale);
  const distanceText = summary.distance?.text;
  const captionParts = isNearPlace
    ? ['Most central', distanceText && `${distanceText} from you`]
    : ['Nearest', distanceText];

  return (
    <HeroCard>
      <Row>
        <Body aria-label={formatSummarySentence(summary)} testID={`locale-row-${locale.id}`} onPress={openLocale}>
          <Column>
            <ThemedText variant="secondary" color="onHeroSecondary">
              {joinDefined(captionParts, ' · ')}
            </ThemedText>
            <ThemedText variant="figure" weight="semiBold" color="onHero">
              {locale.name}
            </ThemedText>
            <ThemedText variant="secondary" color="onHeroSecondary">
              {summary.area}
            </ThemedText>
          </Column>
          <HeroService summary={summary} showsCountdown />
        </Body>
        <Actions>
          <FavoriteButton reference={createLocaleReference(locale)} isOnHero />
          <IconButton
            icon="directions"
            label={`Directions to ${locale.name}`}
            color="onAccent"
            fill="accent"
            onPress={openDirections}
          />
        </Actions>
      </Row>
    </HeroCard>
  );
}

const Body = styled(Touchable)`
  flex: 1;
  gap: 8px;
  padding: 18px 8px 18px ${INSETS.text}px;
`;

const Actions = styled.View`
  align-self: stretch;
  justify-content: space-between;
  gap: 8px;
  padding: 14px 18px 18px 0;
`;
