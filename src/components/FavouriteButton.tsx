import React from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import IconButton from './IconButton';

interface FavouriteButtonProps {
  isFavourite: boolean;
  /** Makes the accessibility label unique in a list. */
  recordName?: string;
  style?: StyleProp<ViewStyle>;
  onChange: (isFavourite: boolean) => void;
}

const FavouriteButton: React.FC<FavouriteButtonProps> = ({
  isFavourite,
  recordName,
  style,
  onChange,
}) => (
  <IconButton
    role="checkbox"
    aria-checked={isFavourite}
    label={recordName ? `Favourite: ${recordName}` : 'Favourite'}
    icon={isFavourite ? 'star' : 'star-outline'}
    color={isFavourite ? 'gold' : 'outline'}
    style={style}
    onPress={() => onChange(!isFavourite)}
  />
);

export default FavouriteButton;
