import React, {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import Icon from '../../components/Icon';
import Sheet from '../../components/layout/Sheet';
import ListControls from '../../components/lists/ListControls';
import NoMatches from '../../components/lists/NoMatches';
import SearchField from '../../components/lists/SearchField';
import VirtualList from '../../components/lists/VirtualList';
import PostcardSummary from '../../components/records/PostcardSummary';
import Touchable from '../../components/Touchable';
import {formatCatalogueLabel} from '../../domain/labels';
import {filterPostcards} from '../../domain/postcardQueries';
import type {Postcard} from '../../domain/schemas';
import {useAppSelector} from '../../hooks/store';
import {selectSortedPostcards} from '../../store/selectors';

interface PostcardPickerSheetProps {
  selectedId?: string;
  onSelect: (postcard: Postcard) => void;
  onClose: () => void;
}

const PostcardPickerSheet: React.FC<PostcardPickerSheetProps> = ({
  selectedId,
  onSelect,
  onClose,
}) => {
  const postcards = useAppSelector(selectSortedPostcards);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => filterPostcards(postcards, {query}),
    [postcards, query],
  );

  const handleSelect = (postcard: Postcard) => {
    onSelect(postcard);
    onClose();
  };

  return (
    <Sheet hasList title="Choose a postcard" onClose={onClose}>
      <ListControls>
        <SearchField
          placeholder="Name, number or note"
          value={query}
          onChange={setQuery}
        />
      </ListControls>
      {matches.length === 0 ? (
        <NoMatches clearLabel="Clear search" onClear={() => setQuery('')} />
      ) : (
        <VirtualList
          data={matches}
          scrollResetKey={query}
          keyExtractor={postcard => postcard.id}
          renderItem={({item}) => (
            <Touchable
              role="radio"
              aria-label={`${formatCatalogueLabel(item.catalogueNo)}, ${item.name}`}
              aria-checked={item.id === selectedId}
              style={styles.option}
              onPress={() => handleSelect(item)}>
              <PostcardSummary postcard={item} />
              {item.id === selectedId && <Icon name="check" color="link" />}
            </Touchable>
          )}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingVertical: 9,
  },
});

export default PostcardPickerSheet;
