import {useIsFocused} from '@react-navigation/native';
import {useState, type ComponentType} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import type {Place} from '../../../domain/search/Place';
import type {MapSurfaceProps} from '../../../services/MapSurfaceProps';
import {INSETS, SIZES} from '../../../theme/metrics';
import {IconButton} from '../../common/IconButton';
import {RaisedCard} from '../../common/RaisedCard';
import {SEARCH_PLACEHOLDER, SearchFieldButton} from '../../section/SearchFieldButton';
import {LocaleListModal} from './LocaleListModal';
import {MapNotices} from './MapNotices';
import {SelectedLocaleCard} from './SelectedLocaleCard';
import {useMapCamera} from './useMapCamera';
import {useMapPins} from './useMapPins';
import {usePinSelection} from './usePinSelection';

interface Props {
  MapSurface: ComponentType<MapSurfaceProps>;
  /** The place last chosen in Search. */
  place: Place | undefined;
  onOpenSearch: () => void;
}

export function LocaleMap({MapSurface, place, onOpenSearch}: Props) {
  const {top: topInset} = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [topHeight, setTopHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const {pins, isSurfaceReady, getPinLabel} = useMapPins();
  const {cameraBounds, userPosition, locateStatus, locateUser} = useMapCamera(pins, place);
  const selection = usePinSelection(cameraBounds);

  return (
    <Background>
      {isSurfaceReady && (
        <MapSurface
          pins={pins}
          cameraBounds={cameraBounds}
          selectedPinIndex={selection.pinIndex}
          userPosition={userPosition}
          overlayInsets={{top: topHeight, bottom: selection.locale ? cardHeight : 0}}
          isFocused={isFocused}
          getPinLabel={getPinLabel}
          onPinsPress={selection.selectPins}
          onBackgroundPress={selection.clearSelection}
        />
      )}
      <TopOverlay $topInset={topInset} onLayout={event => setTopHeight(event.nativeEvent.layout.height)}>
        <SearchFieldButton placeholder={SEARCH_PLACEHOLDER} testID="open-search" onPress={onOpenSearch} />
        <MapNotices locateStatus={locateStatus} onRetryLocate={locateUser} />
      </TopOverlay>
      <BottomOverlay>
        <LocateButtonFrame>
          <IconButton
            icon="crosshairs-gps"
            label="Locate me"
            color="accentText"
            isBusy={locateStatus === 'locating'}
            onPress={locateUser}
          />
        </LocateButtonFrame>
        {selection.locale && <SelectedLocaleCard locale={selection.locale} onHeightChange={setCardHeight} />}
      </BottomOverlay>
      <LocaleListModal locales={selection.locales} {...selection.listSheetProps} />
    </Background>
  );
}

const Background = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${({theme}) => theme.colors.surfaceVariant};
`;

const Overlay = styled.View.attrs({pointerEvents: 'box-none'})`
  position: absolute;
  right: ${INSETS.control}px;
  left: ${INSETS.control}px;
`;

const TopOverlay = styled(Overlay)<{$topInset: number}>`
  top: 0;
  gap: 8px;
  padding-top: ${({$topInset}) => $topInset + 12}px;
`;

const BottomOverlay = styled(Overlay)`
  bottom: 0;
`;

/** The margin leaves the map provider's legal link uncovered. */
const LocateButtonFrame = styled(RaisedCard)`
  align-self: flex-end;
  margin-bottom: 28px;
  border-radius: ${SIZES.touchTarget}px;
`;
