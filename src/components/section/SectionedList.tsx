import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement} from 'react';
import {SectionHeader} from './SectionHeader';

export interface Section<Item> {
  /** Unique within one list. */
  title: string;
  note?: string;
  items: readonly Item[];
}

interface Props<Item> {
  sections: readonly Section<Item>[];
  /** Returns a key that is unique within a section. */
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Identifies the content. A change starts a new list, scrolled to its top. */
  contentKey?: string;
  header?: ReactElement;
  footer?: ReactElement;
}

type Entry<Item> = {type: 'header'; section: Section<Item>} | {type: 'item'; section: Section<Item>; item: Item};

function listEntries<Item>(section: Section<Item>): Entry<Item>[] {
  return [{type: 'header', section}, ...section.items.map(item => ({type: 'item' as const, section, item}))];
}

/** A virtualized list of rows under section headers. */
export function SectionedList<Item>({sections, getItemKey, renderItem, contentKey, header, footer}: Props<Item>) {
  const entries = useMemo(() => sections.flatMap(listEntries), [sections]);

  const getEntryKey = (entry: Entry<Item>) =>
    entry.type === 'item' ? `${entry.section.title}/${getItemKey(entry.item)}` : entry.section.title;

  const renderEntry = ({item: entry}: {item: Entry<Item>}) =>
    entry.type === 'item' ? (
      renderItem(entry.item)
    ) : (
      <SectionHeader title={entry.section.title} note={entry.section.note} />
    );

  return (
    <FlashList
      // FlashList throws when a row's layout event, or an interrupted render, meets a list that has since shrunk.
      key={contentKey}
      data={entries}
      keyExtractor={getEntryKey}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
    />
  );
}
