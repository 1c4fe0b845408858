import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import {buildAccessibilityLabel} from '../../../components/accessibilityLabel';
import FavouriteButton from '../../../components/FavouriteButton';
import Icon from '../../../components/Icon';
import PostcardSummary from '../../../components/records/PostcardSummary';
import Touchable from '../../../components/Touchable';
import {formatCatalogueLabel, formatEnumLabel} from '../../../domain/labels';
import type {Postcard} from '../../../domain/schemas';
import {CARD_GAP, MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {getCardStyle} from '../../../theme/surfaces';
import PostcardTile from './PostcardTile';

interface PostcardListItemProps {
  postcard: Postcard;
  isTile: boolean;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onOpen: (id: string) => void;
  onToggleSelection: (id: string) => void;
  onFavouriteChange: (id: string, favourite: boolean) => void;
}

const PostcardListItem: React.FC<PostcardListItemProps> = ({
  postcard,
  isTile,
  isSelected,
  onOpen,
  onToggleSelection,
  onFavouriteChange,
}) => {
  const styles = useStyles();
  const {id, name, catalogueNo, status, format, favourite} = postcard;
  const isSelecting = isSelected !== undefined;
  const accessoryStyle = [styles.accessory, !isTile && styles.rowAccessory];

  return (
    <View
      style={[
        styles.card,
        isTile ? styles.tile : styles.row,
        isSelected && styles.selected,
      ]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={buildAccessibilityLabel(
          formatCatalogueLabel(catalogueNo),
          name,
          formatEnumLabel(status),
          formatEnumLabel(format),
        )}
        style={isTile ? styles.tileContent : styles.rowContent}
        onPress={() => (isSelecting ? onToggleSelection(id) : onOpen(id))}
        onLongPress={() => onToggleSelection(id)}>
        {isTile ? (
          <PostcardTile postcard={postcard} />
        ) : (
          <PostcardSummary isDetailed postcard={postcard} />
        )}
        {isSelecting && (
          <View style={accessoryStyle}>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={24}
              color={isSelected ? 'link' : 'outline'}
            />
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <FavouriteButton
          isFavourite={favourite}
          recordName={name}
          style={accessoryStyle}
          onChange={value => onFavouriteChange(id, value)}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  card: getCardStyle(colors),
  selected: {borderColor: colors.link},
  row: {marginBottom: 8},
  rowContent: {
    paddingLeft: 11,
    paddingRight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
  },
  tile: {flexGrow: 1, marginBottom: CARD_GAP, marginHorizontal: CARD_GAP / 2},
  tileContent: {flexGrow: 1, padding: 12},
  accessory: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
    top: 0,
    width: MIN_TOUCH_SIZE,
  },
  rowAccessory: {bottom: 0, height: 'auto', right: 2},
}));

export default React.memo(PostcardListItem);
