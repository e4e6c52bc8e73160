import styled from 'styled-components/native';
import type {Locale} from '../../../domain/dataset/datasetSchema';
import type {LocaleSummary} from '../../../domain/summary/summarizeLocale';
import {joinDefined} from '../../../domain/text/joinDefined';
import {useOpenDirections} from '../../../hooks/services/useOpenDirections';
import {INSETS} from '../../../theme/metrics';
import {Button} from '../../common/Button';
import {Column, WrappingRow} from '../../common/flexLayouts';
import {ThemedText} from '../../common/ThemedText';
import {HeroCard} from '../../section/HeroCard';
import {HeroService} from '../../section/HeroService';

interface Props {
  locale: Locale;
  summary: LocaleSummary;
}

export function NextServiceCard({locale, summary}: Props) {
  const openDirections = useOpenDirections(locale);

  return (
    <HeroCard>
      <Content $gap={8} $rowGap={14}>
        <ServiceColumn $gap={2}>
          <ThemedText variant="secondary" color="onHeroSecondary">
            {joinDefined(['Next service', summary.nextService?.countdown], ' · ')}
          </ThemedText>
          <HeroService summary={summary} />
        </ServiceColumn>
        <DirectionsButton label="Directions" icon="directions" onPress={openDirections} />
      </Content>
    </HeroCard>
  );
}

const Content = styled(WrappingRow)`
  align-items: flex-end;
  padding: 18px ${INSETS.text}px;
`;

/** Takes nearly all spare width, so the button stretches only when it wraps to its own line. */
const ServiceColumn = styled(Column)`
  flex-grow: 100;
  max-width: 100%;
`;

const DirectionsButton = styled(Button)`
  flex-grow: 1;
`;
