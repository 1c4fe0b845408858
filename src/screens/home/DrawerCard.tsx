import {countBy} from 'es-toolkit';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import AirmailStripe from '../../components/artwork/AirmailStripe';
import Icon from '../../components/Icon';
import LinkCard from '../../components/LinkCard';
import {STATUSES} from '../../domain/enums';
import {formatEnumLabel} from '../../domain/labels';
import type {Postcard} from '../../domain/schemas';
import {formatInteger} from '../../utils/numbers';
import {formatCount, joinParts, pluralizeNoun} from '../../utils/text';
import FeaturedPostcards from './FeaturedPostcards';

const MAX_STATUS_COUNT = 2;

const describeStatuses = (postcards: Postcard[]): string => {
  if (postcards.length === 0) {
    return 'Ready for your first card';
  }
  const counts = countBy(postcards, postcard => postcard.status);
  const phrases = STATUSES.filter(
    status => status !== 'inDrawer' && counts[status] > 0,
  )
    .slice(0, MAX_STATUS_COUNT)
    .map(
      status =>
        `${formatInteger(counts[status])}\u00a0${formatEnumLabel(status).toLowerCase()}`,
    );
  return joinParts(...phrases) || 'All in the drawer';
};

interface DrawerCardProps {
  postcards: Postcard[];
  onPress: () => void;
}

const DrawerCard: React.FC<DrawerCardProps> = ({postcards, onPress}) => (
  <LinkCard
    aria-label={`Drawer, ${formatCount(postcards.length, 'postcard')}`}
    onPress={onPress}>
    <AirmailStripe edge="top" />
    <FeaturedPostcards postcards={postcards} />
    <View style={styles.footer}>
      <View style={styles.title}>
        <AppText variant="title">Drawer</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeStatuses(postcards)}
        </AppText>
      </View>
      <View style={styles.count}>
        <AppText variant="number">{formatInteger(postcards.length)}</AppText>
        <AppText variant="label" color="textSecondary">
          {pluralizeNoun(postcards.length, 'postcard')}
        </AppText>
        <Icon name="chevron-right" color="outline" style={styles.chevron} />
      </View>
    </View>
  </LinkCard>
);

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  title: {flexBasis: '38%', flexGrow: 1},
  count: {
    alignItems: 'baseline',
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    columnGap: 5,
  },
  chevron: {alignSelf: 'center', marginRight: -4},
});

export default DrawerCard;
