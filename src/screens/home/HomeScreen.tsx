import React from 'react';
import {StyleSheet, View} from 'react-native';
import ScrollContent from '../../components/layout/ScrollContent';
import {getYear} from '../../domain/dates';
import {isExportOverdue} from '../../domain/exportAge';
import {useAppSelector} from '../../hooks/store';
import {useCurrentDate} from '../../hooks/useCurrentDate';
import type {RootScreenProps} from '../../navigation/types';
import {selectDrawer, selectStatus} from '../../store/selectors';
import {CARD_GAP} from '../../theme/metrics';
import AppScreen from '../shared/AppScreen';
import CountCard from './CountCard';
import DemoBanner from './DemoBanner';
import DrawerCard from './DrawerCard';
import ExportPrompt from './ExportPrompt';
import GettingStartedCard from './GettingStartedCard';
import HomeHeader from './HomeHeader';
import OnThisDayCard from './OnThisDayCard';
import QuickAddButtons from './QuickAddButtons';
import YearbookCard from './YearbookCard';

const HomeScreen: React.FC<RootScreenProps<'Home'>> = ({navigation}) => {
  const drawer = useAppSelector(selectDrawer);
  const {isDemoBannerHidden} = useAppSelector(selectStatus);
  const date = useCurrentDate();
  const {settings, postcards, occasions, backNotes} = drawer;

  const handleOpenSettings = () => navigation.navigate('Settings');

  return (
    <AppScreen
      header={<HomeHeader date={date} onOpenSettings={handleOpenSettings} />}
      bottomBar={<QuickAddButtons />}>
      <ScrollContent>
        {settings.isDemo && !isDemoBannerHidden && <DemoBanner />}
        <DrawerCard
          postcards={postcards}
          onPress={() => navigation.navigate('PostcardList')}
        />
        <View style={styles.counts}>
          <CountCard
            title="Occasions"
            count={occasions.length}
            icon="calendar-blank-outline"
            iconColor="red"
            onPress={() => navigation.navigate('OccasionList')}
          />
          <CountCard
            title="Back Notes"
            count={backNotes.length}
            icon="fountain-pen-tip"
            iconColor="blue"
            onPress={() => navigation.navigate('BackNoteList')}
          />
        </View>
        <YearbookCard
          occasions={occasions}
          year={getYear(date)}
          onPress={() => navigation.navigate('Yearbook')}
        />
        <OnThisDayCard date={date} />
        {postcards.length === 0 && <GettingStartedCard />}
        {isExportOverdue(drawer, date) && (
          <ExportPrompt
            lastExportAt={settings.lastExportAt}
            onPress={handleOpenSettings}
          />
        )}
      </ScrollContent>
    </AppScreen>
  );
};

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP},
});

export default HomeScreen;
