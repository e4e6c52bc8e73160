import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Image, Platform} from 'react-native';
import {ThemeProvider} from 'styled-components/native';
import Supercluster from 'supercluster';
import {getBoundsAround} from '../../domain/map/getBoundsAround';
import {ReduceMotionContext} from '../../provider/ReduceMotionProvider';
import type {MapSurfaceProps} from '../../services/MapSurfaceProps';
import type {ColorScheme} from '../../theme/colors';
import {THEMES} from '../../theme/themes';
import {NativeMapSurface} from './NativeMapSurface';

const mockAnimateToRegion = jest.fn();
const mockOnMapMount = jest.fn();

jest.mock('react-native-maps', () => {
  const {Component} = require('react');
  const {View} = require('react-native');

  class MapView extends Component {
    animateToRegion = mockAnimateToRegion;
    componentDidMount() {
      mockOnMapMount(this.props);
    }
    render() {
      return <View testID="map-view" {...this.props} />;
    }
  }
  return {__esModule: true, default: MapView, Marker: View};
});

type Options = Partial<MapSurfaceProps> & {colorScheme?: ColorScheme; reducesMotion?: boolean};

const MANILA = {lat: 14.6, lon: 121};
const TOKYO = {lat: 35.7, lon: 139.7};
const PINS = [MANILA, {lat: 14.6, lon: 121.004}, TOKYO, TOKYO, TOKYO];
const buildIndex = jest.spyOn(Supercluster.prototype, 'load');
const onPinsPress = jest.fn();
const onBackgroundPress = jest.fn();

const getMapView = () => screen.getByTestId('map-view');
const flushTimers = () => act(() => jest.runOnlyPendingTimersAsync());
const matchRegion = (latitude: number, longitude: number) =>
  expect.objectContaining({latitude: expect.closeTo(latitude, 3), longitude: expect.closeTo(longitude, 3)});

/** Renders Manila at street level, and returns a function that renders again with changed props. */
async function renderSurface(options: Options = {}) {
  const initialProps = {
    pins: PINS,
    cameraBounds: getBoundsAround(MANILA, 0),
    selectedPinIndex: undefined,
    userPosition: undefined,
    overlayInsets: {top: 100, bottom: 0},
    isFocused: true,
    getPinLabel: (pinIndex: number) => `Locale ${pinIndex}`,
    onPinsPress,
    onBackgroundPress,
  };
  const createElement = ({colorScheme = 'light', reducesMotion = false, ...props}: Options) => (
    <ThemeProvider theme={THEMES[colorScheme]}>
      <ReduceMotionContext value={reducesMotion}>
        <NativeMapSurface {...initialProps} {...props} />
      </ReduceMotionContext>
    </ThemeProvider>
  );

  render(createElement(options));
  fireEvent(screen.getByTestId('map-surface'), 'layout', {nativeEvent: {layout: {width: 390, height: 760}}});
  fireEvent(getMapView(), 'mapReady');
  await flushTimers();
  mockAnimateToRegion.mockClear();

  return async (changes: Options) => {
    screen.rerender(createElement({...options, ...changes}));
    await flushTimers();
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('cluster index', () => {
  it.each<[string, Options]>([
    ['a pin is selected', {selectedPinIndex: 0, overlayInsets: {top: 100, bottom: 200}}],
    ['a favorite toggle or a clock tick passes new callbacks', {getPinLabel: String, onPinsPress: jest.fn()}],
    ['the position changes', {userPosition: TOKYO}],
    ['the theme changes on iOS', {colorScheme: 'dark'}],
  ])('is not rebuilt when %s', async (_title, changes) => {
    const updateSurface = await renderSurface();
    await updateSurface(changes);
    expect(buildIndex).toHaveBeenCalledTimes(1);
  });

  it('is replaced together with the map for a new dataset', async () => {
    const updateSurface = await renderSurface();
    const getPinLabel = jest.fn(String);
    await updateSurface({pins: [TOKYO, TOKYO, MANILA], getPinLabel});
    expect(new Set(getPinLabel.mock.calls.flat())).toEqual(new Set([2]));
  });
});

describe('markers', () => {
  it.each([
    ['one pin', getBoundsAround(MANILA, 0), 'Locale 1', [1]],
    ['three locales at one coordinate from one of their pins', getBoundsAround(TOKYO, 0), 'Locale 3', [2, 3, 4]],
    ['three locales at one coordinate from their cluster', getBoundsAround(TOKYO, 50), 'Group of 3 locales', [2, 3, 4]],
  ])('reports %s', async (_title, cameraBounds, label, expectedIndexes) => {
    await renderSurface({cameraBounds});
    fireEvent.press(screen.getByLabelText(label));
    expect(onPinsPress.mock.calls).toEqual([[expectedIndexes]]);
  });

  it('draws the selected pin and the position outside the clusters', async () => {
    await renderSurface({cameraBounds: getBoundsAround(MANILA, 50), selectedPinIndex: 1, userPosition: MANILA});
    const labels = screen.getAllByLabelText(/./).map(marker => marker.props.accessibilityLabel);
    expect(labels).toEqual(['Group of 2 locales', 'Locale 1', 'Your location']);
  });

  it('draws the selected pin larger, as a child image on iOS', async () => {
    await renderSurface({selectedPinIndex: 1});
    expect(screen.getByLabelText('Locale 1').findByType(Image).props.style).toEqual({width: 52, height: 52});
  });

  it.each([
    [undefined, 1],
    ['marker-press', 0],
  ])('counts a map press with action %s as %i background presses', async (action, expectedCount) => {
    await renderSurface();
    fireEvent.press(getMapView(), {nativeEvent: {action}});
    expect(onBackgroundPress).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('camera', () => {
  it('zooms in on a pressed cluster', async () => {
    await renderSurface({cameraBounds: getBoundsAround(MANILA, 50)});
    fireEvent.press(screen.getByLabelText('Group of 2 locales'));
    expect(mockAnimateToRegion.mock.lastCall[0].longitudeDelta).toBeCloseTo(0.005, 4);
  });

  it('moves to new bounds only once the screen has focus', async () => {
    const cameraBounds = getBoundsAround(TOKYO, 5);
    const updateSurface = await renderSurface();
    await updateSurface({cameraBounds, isFocused: false});
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
    await updateSurface({cameraBounds, isFocused: true});
    expect(mockAnimateToRegion.mock.calls).toEqual([[matchRegion(35.7, 139.7), 350]]);
  });

  it('repeats a move that Android dropped before a remounted map was ready', async () => {
    const updateSurface = await renderSurface();
    const {initialRegion} = getMapView().props;
    await updateSurface({cameraBounds: getBoundsAround(TOKYO, 5)});
    fireEvent(getMapView(), 'mapReady');
    fireEvent(getMapView(), 'regionChangeComplete', initialRegion, {isGesture: false});
    await flushTimers();
    expect(mockAnimateToRegion).toHaveBeenNthCalledWith(2, matchRegion(35.7, 139.7), 350);
  });

  it('moves without animation under Reduce Motion', async () => {
    const updateSurface = await renderSurface({reducesMotion: true});
    await updateSurface({cameraBounds: getBoundsAround(TOKYO, 5)});
    expect(mockAnimateToRegion).toHaveBeenLastCalledWith(matchRegion(35.7, 139.7), 0);
  });

  it('keeps the selected pin and the logo above the card', async () => {
    const updateSurface = await renderSurface({cameraBounds: getBoundsAround({lat: 14.615, lon: 121}, 0)});
    await updateSurface({selectedPinIndex: 0, overlayInsets: {top: 100, bottom: 300}});
    expect(mockAnimateToRegion).toHaveBeenLastCalledWith(matchRegion(14.6056, 121), 350);
    expect(getMapView()).toHaveProp('mapPadding', {top: 100, bottom: 300, left: 0, right: 0});
  });

  it('mounts a dark map at the last region when the theme changes on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const updateSurface = await renderSurface();
    const region = {latitude: 10.3, longitude: 123.9, latitudeDelta: 0.2, longitudeDelta: 0.1};
    fireEvent(getMapView(), 'regionChangeComplete', region, {isGesture: true});
    await updateSurface({colorScheme: 'dark'});
    const expectedProps = {userInterfaceStyle: 'dark', initialRegion: matchRegion(10.3, 123.9)};
    expect(mockOnMapMount).toHaveBeenLastCalledWith(expect.objectContaining(expectedProps));
  });
});
