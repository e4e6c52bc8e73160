import {useDeferredValue, useState} from 'react';
import {Keyboard} from 'react-native';
import styled from 'styled-components/native';
import type {Place} from '../../../domain/search/Place';
import {INSETS} from '../../../theme/metrics';
import {Button} from '../../common/Button';
import {Row} from '../../common/flexLayouts';
import {IconButton} from '../../common/IconButton';
import {ScreenContainer} from '../../layout/ScreenContainer';
import {ScreenFooter} from '../../layout/ScreenFooter';
import type {StackScreenProps} from '../../navigator/routes';
import {EmptyState} from '../../section/EmptyState';
import {LocaleRow} from '../../section/LocaleRow';
import {SectionedList} from '../../section/SectionedList';
import {PlaceRow} from './PlaceRow';
import {SearchField} from './SearchField';
import {useSearchSections, type SearchItem} from './useSearchSections';

export function SearchScreen({route, navigation}: StackScreenProps<'Search'>) {
  const [text, setText] = useState('');
  // The field shows each keystroke before the rows for it are rendered.
  const query = useDeferredValue(text.trim());
  const sections = useSearchSections(query);

  const selectPlace = (place: Place) => {
    Keyboard.dismiss();
    // The copy makes choosing the same place again a change, which moves the map back to it.
    navigation.popTo('Main', {screen: route.params.placeTarget, params: {place: {...place}}});
  };

  const renderItem = (item: SearchItem) =>
    'kind' in item ? (
      <PlaceRow place={item} query={query} target={route.params.placeTarget} onPress={() => selectPlace(item)} />
    ) : (
      <LocaleRow locale={item} query={query} />
    );

  return (
    <ScreenContainer hasTextInput>
      <Header>
        <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
        <SearchField text={text} onChange={setText} />
      </Header>
      {sections.length > 0 ? (
        <SectionedList
          sections={sections}
          getItemKey={item => item.id}
          renderItem={renderItem}
          contentKey={query}
          footer={<ScreenFooter />}
        />
      ) : (
        <EmptyState
          icon="magnify"
          title="No results"
          message="Check the spelling or try a nearby city. Some countries aren’t listed publicly."
        >
          <Button label="Start over" variant="outlined" onPress={() => setText('')} />
        </EmptyState>
      )}
    </ScreenContainer>
  );
}

const Header = styled(Row)`
  padding: 12px ${INSETS.control}px 10px 4px;
`;
