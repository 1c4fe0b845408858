import {Platform} from 'react-native';
import type {TimePicker} from '../types';
import AndroidTimePicker from './AndroidTimePicker';
import IosTimePicker from './IosTimePicker';

export const createTimePicker = (): TimePicker =>
  Platform.OS === 'android'
    ? {presentation: 'dialog', Component: AndroidTimePicker}
    : {presentation: 'inline', Component: IosTimePicker};
