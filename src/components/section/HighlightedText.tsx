import {splitByMatch} from '../../domain/search/splitByMatch';
import type {TextVariant} from '../../theme/typography';
import {ThemedText} from '../common/ThemedText';

interface Props {
  text: string;
  query: string | undefined;
  /** The variant of the enclosing ThemedText. */
  variant: TextVariant;
}

/** Renders text, inside a ThemedText, with the parts that match query in teal. */
export function HighlightedText({text, query, variant}: Props) {
  if (query === undefined) {
    return text;
  }

  return splitByMatch(text, query).map((segment, index) =>
    segment.isMatch ? (
      <ThemedText key={index} variant={variant} weight="bold" color="accentText">
        {segment.text}
      </ThemedText>
    ) : (
      segment.text
    ),
  );
}
