import type {ColorScheme} from '../../src/theme/colors';

export interface MapColors {
  water: string;
  land: string;
  builtUpArea: string;
  graticule: string;
  border: string;
}

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {water: '#CFE6EA', land: '#F6F8F3', builtUpArea: '#ECF0E7', graticule: '#14201F0D', border: '#C3CFCB'},
  dark: {water: '#0B242B', land: '#111817', builtUpArea: '#17211F', graticule: '#EAF2F10D', border: '#33423F'},
};
