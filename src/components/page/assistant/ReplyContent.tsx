import {Column} from '../../common/flexLayouts';
import {ThemedText} from '../../common/ThemedText';
import {LocaleRow} from '../../section/LocaleRow';
import {ReplyBubble} from './bubbles';
import {LocationOffer} from './LocationOffer';
import {RowCard} from './RowCard';
import type {Exchange} from './useExchanges';

interface Props {
  exchange: Exchange;
  isLatest: boolean;
}

export function ReplyContent({exchange: {question, reply}, isLatest}: Props) {
  return (
    <Column $gap={10} testID="assistant-reply">
      <ReplyBubble>
        <ThemedText selectable>
          {reply.segments.map(({text, isEmphasized}, index) => (
            <ThemedText key={index} weight={isEmphasized ? 'bold' : 'regular'}>
              {text}
            </ThemedText>
          ))}
        </ThemedText>
      </ReplyBubble>
      {reply.cards.length > 0 && (
        <RowCard>
          {reply.cards.map(({locale, filter}) => (
            <LocaleRow key={locale.id} locale={locale} filter={filter} languageCode={question.languageCode} />
          ))}
        </RowCard>
      )}
      {reply.needsPosition && isLatest && <LocationOffer languageCode={question.languageCode} />}
    </Column>
  );
}
