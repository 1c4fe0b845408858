import {useNavigation} from '@react-navigation/native';
import type {RootNavigation} from '../navigation/types';

export const useRootNavigation = () => useNavigation<RootNavigation>();
