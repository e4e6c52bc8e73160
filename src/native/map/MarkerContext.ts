import {createContext} from 'react';
import {useRequiredContext} from '../../hooks/context/useRequiredContext';
import type {MapSurfaceProps} from '../../services/MapSurfaceProps';

export interface MarkerState extends Pick<MapSurfaceProps, 'selectedPinIndex' | 'userPosition' | 'getPinLabel'> {
  onPinPress: (pinIndex: number) => void;
}

/** Carries everything that changes to the markers. As props, each change would rebuild the cluster index. */
export const MarkerContext = createContext<MarkerState | undefined>(undefined);

export function useMarkerState(): MarkerState {
  return useRequiredContext(MarkerContext, 'MarkerContext');
}
