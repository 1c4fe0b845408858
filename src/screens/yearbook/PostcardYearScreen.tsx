import React, {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ScreenHeader from '../../components/layout/ScreenHeader';
import LinkCard from '../../components/LinkCard';
import ListControls from '../../components/lists/ListControls';
import type {SectionRowProps} from '../../components/lists/SectionedList';
import PostcardSummary from '../../components/records/PostcardSummary';
import {filterByPeriod, sortNewestFirst} from '../../domain/entryQueries';
import {formatCatalogueLabel, listEntryCounts} from '../../domain/labels';
import {collectLinkedRecords, isOccasion} from '../../domain/records';
import type {Entry} from '../../domain/schemas';
import {useAppSelector} from '../../hooks/store';
import type {RootScreenProps} from '../../navigation/types';
import {selectDrawer, selectPostcardById} from '../../store/selectors';
import {joinParts} from '../../utils/text';
import BackNoteRow from '../backNotes/BackNoteRow';
import MonthGroupedList from '../entries/MonthGroupedList';
import OccasionRow from '../occasions/OccasionRow';
import AppScreen from '../shared/AppScreen';
import MissingPostcardScreen from '../shared/MissingPostcardScreen';

const EntryRow: React.FC<SectionRowProps<Entry>> = ({item}) =>
  isOccasion(item) ? (
    <OccasionRow isFirst isLast item={item} />
  ) : (
    <BackNoteRow isFirst isLast item={item} />
  );

/** Lists the entries behind one of the Yearbook's top postcards. */
const PostcardYearScreen: React.FC<RootScreenProps<'PostcardYear'>> = ({
  navigation,
  route,
}) => {
  const {postcardId, year} = route.params;
  const drawer = useAppSelector(selectDrawer);
  const postcard = useAppSelector(state =>
    selectPostcardById(state, postcardId),
  );
  const entries = useMemo(() => {
    const {occasions, backNotes} = collectLinkedRecords(
      drawer,
      new Set([postcardId]),
    );
    return sortNewestFirst(
      filterByPeriod([...occasions, ...backNotes], String(year)),
    );
  }, [drawer, postcardId, year]);

  if (!postcard) {
    return <MissingPostcardScreen />;
  }

  const occasionCount = entries.filter(isOccasion).length;
  const counts = joinParts(
    ...listEntryCounts(occasionCount, entries.length - occasionCount),
  );

  return (
    <AppScreen
      header={<ScreenHeader title={`In ${year}`} onBack={navigation.goBack} />}>
      <ListControls>
        <LinkCard
          aria-label={`${formatCatalogueLabel(postcard.catalogueNo)}, ${postcard.name}`}
          style={styles.postcard}
          onPress={() => navigation.navigate('PostcardDetail', {postcardId})}>
          <PostcardSummary postcard={postcard} />
          <Icon name="chevron-right" color="outline" />
        </LinkCard>
        <AppText variant="label" color="textSecondary" style={styles.counts}>
          {counts || 'Nothing logged in this year'}
        </AppText>
      </ListControls>
      <MonthGroupedList entries={entries} noun="record" Row={EntryRow} />
    </AppScreen>
  );
};

const styles = StyleSheet.create({
  postcard: {alignItems: 'center', flexDirection: 'row', gap: 8, padding: 12},
  counts: {marginVertical: 4},
});

export default PostcardYearScreen;
