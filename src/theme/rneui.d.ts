import '@rneui/themed';
import type {Palette} from './colors';

declare module '@rneui/themed' {
  export interface Colors extends Palette {}
}
