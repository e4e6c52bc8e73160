import {useState} from 'react';
import {Platform} from 'react-native';
import type {Position} from '../../domain/geo/Position';
import type {ColorScheme} from '../../theme/colors';

/**
 * Returns a key that changes when the map must be mounted again. The clustering library applies its old indexes to
 * new pins for one render, and Android reads userInterfaceStyle only when it creates the map.
 */
export function useMapKey(pins: readonly Position[], colorScheme: ColorScheme): string {
  const [mounted, setMounted] = useState({pins, revision: 0});
  if (mounted.pins !== pins) {
    setMounted({pins, revision: mounted.revision + 1});
  }

  return Platform.OS === 'android' ? `${mounted.revision}-${colorScheme}` : String(mounted.revision);
}
