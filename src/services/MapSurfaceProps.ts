import type {Bounds, Position} from '../domain/geo/Position';

/** The map itself: base layer, pins and clusters. Everything drawn over it belongs to the Map screen. */
export interface MapSurfaceProps {
  /** Indexed by localeIndex. A new array rebuilds the cluster index, so it changes only with the dataset. */
  pins: readonly Position[];
  /** The area to show. The camera moves whenever this is a new object, and otherwise follows the user's gestures. */
  cameraBounds: Bounds;
  /** Drawn larger, and kept inside the area that overlayInsets leaves uncovered. */
  selectedPinIndex: number | undefined;
  userPosition: Position | undefined;
  /** Heights in dp of the controls that cover the top and the bottom of the map. */
  overlayInsets: {top: number; bottom: number};
  /** False while another screen is in front. Android detaches the map then, and drops camera moves. */
  isFocused: boolean;
  /** Returns a pin's accessibility label. Called only for pins that are on screen. */
  getPinLabel: (pinIndex: number) => string;
  /** Receives one index for a pin, and several for pins that no zoom level separates. */
  onPinsPress: (pinIndexes: number[]) => void;
  onBackgroundPress: () => void;
}
