import 'styled-components/native';
import type {Colors, ColorScheme} from './colors';

declare module 'styled-components/native' {
  export interface DefaultTheme {
    colorScheme: ColorScheme;
    colors: Colors;
  }
}
