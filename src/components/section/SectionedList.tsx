import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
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
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
  header?: ReactElement;
  footer?: ReactElement;
}

type Entry<Item> = {type: 'header'; section: Section<Item>} | {type: 'item'; section: Section<Item>; item: Item};

function listEntries<Item>(section: Section<Item>): Entry<Item>[] {
  return [{type: 'header', section}, ...section.items.map(item => ({type: 'item' as const, section, item}))];
}

/** A virtualized list of rows under section headers. */
export function SectionedList<Item>({sections, getItemKey, renderItem, scrollResetKey, header, footer}: Props<Item>) {
  const listRef = useRef<FlashListRef<Entry<Item>>>(null);
  const entries = useMemo(() => sections.flatMap(listEntries), [sections]);

  useEffect(() => listRef.current?.scrollToTop({animated: false}), [scrollResetKey]);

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
      ref={listRef}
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
