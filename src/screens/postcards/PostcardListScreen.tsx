import React, {useMemo, useState} from 'react';
import IconButton from '../../components/IconButton';
import AddButton from '../../components/layout/AddButton';
import ScreenHeader from '../../components/layout/ScreenHeader';
import NoMatches from '../../components/lists/NoMatches';
import {
  filterPostcards,
  type PostcardFilter,
} from '../../domain/postcardQueries';
import {useAppSelector} from '../../hooks/store';
import type {RootScreenProps} from '../../navigation/types';
import {selectSortedPostcards} from '../../store/selectors';
import AppScreen from '../shared/AppScreen';
import DrawerControls from './list/DrawerControls';
import EmptyDrawer from './list/EmptyDrawer';
import LayoutButton from './list/LayoutButton';
import PostcardList from './list/PostcardList';
import SelectionActions from './list/SelectionActions';
import SelectionHeader from './list/SelectionHeader';
import {useSelection} from './list/useSelection';

const PostcardListScreen: React.FC<RootScreenProps<'PostcardList'>> = ({
  navigation,
}) => {
  const postcards = useAppSelector(selectSortedPostcards);
  const [filter, setFilter] = useState<PostcardFilter>({});
  const results = useMemo(
    () => filterPostcards(postcards, filter),
    [postcards, filter],
  );
  const {selectedIds, setSelectedIds, toggleId, endSelection} = useSelection();

  if (postcards.length === 0) {
    return <EmptyDrawer />;
  }

  return (
    <AppScreen
      isUndoHidden={selectedIds !== null}
      header={
        selectedIds ? (
          <SelectionHeader
            results={results}
            selectedIds={selectedIds}
            onChange={setSelectedIds}
            onClose={endSelection}
          />
        ) : (
          <ScreenHeader title="Drawer" onBack={navigation.goBack}>
            <IconButton
              icon="checkbox-multiple-marked-outline"
              label="Select postcards"
              onPress={() => setSelectedIds(new Set())}
            />
            <LayoutButton />
          </ScreenHeader>
        )
      }
      bottomBar={
        selectedIds && (
          <SelectionActions selectedIds={selectedIds} onDone={endSelection} />
        )
      }
      overlay={
        !selectedIds && (
          <AddButton
            label="Add postcard"
            onPress={() => navigation.navigate('PostcardForm')}
          />
        )
      }>
      <DrawerControls
        filter={filter}
        resultCount={results.length}
        totalCount={postcards.length}
        onChange={changes => setFilter({...filter, ...changes})}
      />
      {results.length === 0 ? (
        <NoMatches onClear={() => setFilter({})} />
      ) : (
        <PostcardList
          postcards={results}
          filter={filter}
          selectedIds={selectedIds}
          onToggleSelection={toggleId}
        />
      )}
    </AppScreen>
  );
};

export default PostcardListScreen;
