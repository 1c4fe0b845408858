import React, {useCallback} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import VirtualList from '../../../components/lists/VirtualList';
import type {PostcardFilter} from '../../../domain/postcardQueries';
import type {Postcard} from '../../../domain/schemas';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {editPostcard} from '../../../store/recordThunks';
import {selectDrawerLayout, selectDrawerSort} from '../../../store/selectors';
import {CARD_GAP} from '../../../theme/metrics';
import PostcardListItem from './PostcardListItem';

const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

interface PostcardListProps {
  postcards: Postcard[];
  filter: PostcardFilter;
  selectedIds: ReadonlySet<string> | null;
  onToggleSelection: (id: string) => void;
}

const PostcardList: React.FC<PostcardListProps> = ({
  postcards,
  filter,
  selectedIds,
  onToggleSelection,
}) => {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const layout = useAppSelector(selectDrawerLayout);
  const sort = useAppSelector(selectDrawerSort);
  const {fontScale} = useWindowDimensions();
  const isGrid = layout === 'grid';
  const columnCount = isGrid && fontScale <= MAX_TWO_COLUMN_FONT_SCALE ? 2 : 1;

  const handleOpen = useCallback(
    (postcardId: string) => navigation.navigate('PostcardDetail', {postcardId}),
    [navigation],
  );
  const handleFavouriteChange = useCallback(
    (id: string, favourite: boolean) => dispatch(editPostcard(id, {favourite})),
    [dispatch],
  );

  return (
    <VirtualList
      key={columnCount}
      data={postcards}
      numColumns={columnCount}
      style={isGrid ? styles.grid : undefined}
      scrollResetKey={JSON.stringify([filter, sort])}
      keyExtractor={postcard => postcard.id}
      renderItem={({item}) => (
        <View style={{width: `${100 / columnCount}%`}}>
          <PostcardListItem
            postcard={item}
            isTile={isGrid}
            isSelected={selectedIds?.has(item.id)}
            onOpen={handleOpen}
            onToggleSelection={onToggleSelection}
            onFavouriteChange={handleFavouriteChange}
          />
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  // Cancels the outer margins of the tiles.
  grid: {marginHorizontal: -CARD_GAP / 2},
});

export default React.memo(PostcardList);
