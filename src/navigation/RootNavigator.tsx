import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from '@rneui/themed';
import React, {useCallback} from 'react';
import {useIsReduceMotionEnabled} from '../hooks/useIsReduceMotionEnabled';
import {useOnReminderOpen} from '../hooks/useOnReminderOpen';
import BackNoteFormScreen from '../screens/backNotes/BackNoteFormScreen';
import BackNoteListScreen from '../screens/backNotes/BackNoteListScreen';
import HomeScreen from '../screens/home/HomeScreen';
import ImportScreen from '../screens/import/ImportScreen';
import OccasionFormScreen from '../screens/occasions/OccasionFormScreen';
import OccasionListScreen from '../screens/occasions/OccasionListScreen';
import PostcardDetailScreen from '../screens/postcards/PostcardDetailScreen';
import PostcardFormScreen from '../screens/postcards/PostcardFormScreen';
import PostcardListScreen from '../screens/postcards/PostcardListScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import PostcardYearScreen from '../screens/yearbook/PostcardYearScreen';
import YearbookScreen from '../screens/yearbook/YearbookScreen';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const RootNavigator: React.FC = () => {
  const {colors, mode} = useTheme().theme;
  const navigationRef = useNavigationContainerRef();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();

  useOnReminderOpen(
    useCallback(
      () => navigationRef.dispatch(StackActions.popTo('Home')),
      [navigationRef],
    ),
  );

  const navigationTheme = {
    ...DefaultTheme,
    dark: mode === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // From iOS 26, a swipe that closes a row's actions would also go back.
          fullScreenGestureEnabled: false,
          title: 'Deckle',
          animation: isReduceMotionEnabled ? 'fade' : 'default',
        }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="PostcardList" component={PostcardListScreen} />
        <Stack.Screen name="PostcardDetail" component={PostcardDetailScreen} />
        <Stack.Screen name="PostcardForm" component={PostcardFormScreen} />
        <Stack.Screen name="OccasionList" component={OccasionListScreen} />
        <Stack.Screen name="OccasionForm" component={OccasionFormScreen} />
        <Stack.Screen name="BackNoteList" component={BackNoteListScreen} />
        <Stack.Screen name="BackNoteForm" component={BackNoteFormScreen} />
        <Stack.Screen name="Yearbook" component={YearbookScreen} />
        <Stack.Screen name="PostcardYear" component={PostcardYearScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default React.memo(RootNavigator);
