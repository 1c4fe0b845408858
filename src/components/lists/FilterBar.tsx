import React from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';
import Chip from '../Chip';

interface FilterBarProps {
  favouritesOnly?: boolean;
  onFavouritesOnlyChange: (favouritesOnly: boolean) => void;
  /** The chips before "Favourites". */
  children: React.ReactNode;
}

const FilterBar: React.FC<FilterBarProps> = ({
  favouritesOnly,
  onFavouritesOnlyChange,
  children,
}) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.bar}
    contentContainerStyle={styles.content}>
    {children}
    <Chip
      role="checkbox"
      label="Favourites"
      icon={favouritesOnly ? 'star' : 'star-outline'}
      isSelected={favouritesOnly}
      onPress={() => onFavouritesOnlyChange(!favouritesOnly)}
    />
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: {marginHorizontal: -SCREEN_MARGIN},
  content: {gap: 8, paddingHorizontal: SCREEN_MARGIN},
});

export default FilterBar;
