import React from 'react';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import type {RootScreenProps} from '../../navigation/types';
import AppScreen from '../shared/AppScreen';
import BackupGroup from './BackupGroup';
import PreferencesGroup from './PreferencesGroup';
import ResetGroup from './ResetGroup';
import SettingsFooter from './SettingsFooter';
import SpreadsheetGroup from './SpreadsheetGroup';

const SettingsScreen: React.FC<RootScreenProps<'Settings'>> = ({
  navigation,
}) => (
  <AppScreen
    header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
    <ScrollContent>
      <PreferencesGroup />
      <BackupGroup />
      <SpreadsheetGroup onImport={() => navigation.navigate('Import')} />
      <ResetGroup />
      <SettingsFooter />
    </ScrollContent>
  </AppScreen>
);

export default SettingsScreen;
