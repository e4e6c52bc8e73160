import type {ColorScheme} from '../../src/theme/colors';

export interface MapColors {
  water: string;
  land: string;
  graticule: string;
  border: string;
}

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {water: '#CFE6EA', land: '#F6F8F3', graticule: '#14201F0D', border: '#C3CFCB'},
  dark: {water: '#0B242B', land: '#111817', graticule: '#EAF2F10D', border: '#33423F'},
};
