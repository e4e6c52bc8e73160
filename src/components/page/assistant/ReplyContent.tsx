import type {ReplyCard} from '../../../domain/assistant/AssistantReply';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {Column} from '../../common/flexLayouts';
import {ThemedText} from '../../common/ThemedText';
import {LocaleRow} from '../../section/LocaleRow';
import {ReplyBubble} from './bubbles';
import {LocationOffer} from './LocationOffer';
import {RowCard} from './RowCard';
import type {Exchange} from './useConversation';

interface Props {
  exchange: Exchange;
  isLatest: boolean;
  onUseLocation: () => void;
}

export function ReplyContent({exchange: {reply, languageCode}, isLatest, onUseLocation}: Props) {
  const directory = useDirectory();

  // The locale is looked up again, so that a card shows the current schedule after a refresh.
  const renderCard = (card: ReplyCard) => {
    const locale = directory.findLocaleById(card.locale.id);
    return locale && <LocaleRow key={locale.id} locale={locale} filter={card.filter} languageCode={languageCode} />;
  };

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
      {reply.cards.length > 0 && <RowCard>{reply.cards.map(renderCard)}</RowCard>}
      {reply.needsPosition && isLatest && <LocationOffer languageCode={languageCode} onUseLocation={onUseLocation} />}
    </Column>
  );
}
