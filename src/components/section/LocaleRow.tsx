import type {Locale} from '../../domain/dataset/datasetSchema';
import {createLocaleReference} from '../../domain/saved/savedRecords';
import {formatSummarySentence} from '../../domain/summary/formatSummarySentence';
import type {SummaryOptions} from '../../domain/summary/summarizeLocale';
import {useLocaleSummary} from '../../hooks/dataset/useLocaleSummary';
import {useOpenLocale} from '../../hooks/navigation/useOpenLocale';
import {FavoriteButton} from './FavoriteButton';
import {HighlightedText} from './HighlightedText';
import {IconTile} from './IconTile';
import {LeadingColumn, LeadingFigure} from './LeadingFigure';
import {ListRow, RowAccessory, TouchableRowBody} from './listRowParts';
import {NextServiceLine} from './NextServiceLine';
import {RowText} from './RowText';

interface Props extends SummaryOptions {
  locale: Locale;
  /** Search text to highlight. */
  query?: string;
}

export function LocaleRow({locale, query, ...summaryOptions}: Props) {
  const summary = useLocaleSummary(locale, summaryOptions);
  const openLocale = useOpenLocale(locale.id);

  return (
    <ListRow>
      <TouchableRowBody
        $hasAccessory
        aria-label={formatSummarySentence(summary)}
        testID={`locale-row-${locale.id}`}
        onPress={openLocale}
      >
        {summary.distance ? (
          <LeadingFigure figure={summary.distance.value} caption={summary.distance.unit} />
        ) : (
          <LeadingColumn>
            <IconTile icon="map-marker-outline" />
          </LeadingColumn>
        )}
        <RowText
          title={<HighlightedText text={summary.name} query={query} variant="rowTitle" />}
          subtitle={<HighlightedText text={summary.area} query={query} variant="secondary" />}
        >
          <NextServiceLine summary={summary} />
        </RowText>
      </TouchableRowBody>
      <RowAccessory>
        <FavoriteButton reference={createLocaleReference(locale)} />
      </RowAccessory>
    </ListRow>
  );
}
