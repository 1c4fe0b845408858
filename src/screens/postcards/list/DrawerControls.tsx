import React from 'react';
import {StyleSheet, View} from 'react-native';
import EnumFilterChip from '../../../components/lists/EnumFilterChip';
import FilterBar from '../../../components/lists/FilterBar';
import ListControls from '../../../components/lists/ListControls';
import ResultCount from '../../../components/lists/ResultCount';
import SearchField from '../../../components/lists/SearchField';
import {FORMATS, STATUSES} from '../../../domain/enums';
import type {PostcardFilter} from '../../../domain/postcardQueries';
import {formatInteger} from '../../../utils/numbers';
import {formatCount} from '../../../utils/text';
import SortButton from './SortButton';

interface DrawerControlsProps {
  filter: PostcardFilter;
  resultCount: number;
  totalCount: number;
  onChange: (changes: PostcardFilter) => void;
}

const DrawerControls: React.FC<DrawerControlsProps> = ({
  filter,
  resultCount,
  totalCount,
  onChange,
}) => {
  const total = formatCount(totalCount, 'postcard');
  return (
    <ListControls>
      <SearchField
        placeholder="Name, number or note"
        value={filter.query}
        onChange={query => onChange({query})}
      />
      <FilterBar
        favouritesOnly={filter.favouritesOnly}
        onFavouritesOnlyChange={favouritesOnly => onChange({favouritesOnly})}>
        <EnumFilterChip
          label="Status"
          values={STATUSES}
          value={filter.status}
          onChange={status => onChange({status})}
        />
        <EnumFilterChip
          label="Format"
          values={FORMATS}
          value={filter.format}
          onChange={format => onChange({format})}
        />
      </FilterBar>
      <View style={styles.summary}>
        <ResultCount
          text={
            resultCount === totalCount
              ? total
              : `${formatInteger(resultCount)} of ${total}`
          }
        />
        <SortButton />
      </View>
    </ListControls>
  );
};

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -2,
    marginTop: -8,
  },
});

export default DrawerControls;
