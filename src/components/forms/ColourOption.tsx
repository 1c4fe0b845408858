import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import {TRANSPARENT} from '../../theme/colors';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {getContrastColor} from '../../theme/swatch';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface ColourOptionProps {
  label: string;
  /** Absent for the option that asks for a colour code. */
  colour?: string;
  isSelected: boolean;
  onPress: () => void;
}

const ColourOption: React.FC<ColourOptionProps> = ({
  label,
  colour,
  isSelected,
  onPress,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.ring, isSelected && styles.selectedRing]}
      onPress={onPress}>
      {colour ? (
        <View style={[styles.disc, {backgroundColor: colour}]}>
          {isSelected && (
            <Icon name="check" style={{color: getContrastColor(colour)}} />
          )}
        </View>
      ) : (
        <View style={[styles.disc, styles.customDisc]}>
          <Icon name="pound" size={19} />
        </View>
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(({colors}) => ({
  ring: {
    borderColor: TRANSPARENT,
    borderRadius: 999,
    borderWidth: 2,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    width: MIN_TOUCH_SIZE,
  },
  selectedRing: {borderColor: colors.text},
  disc: {
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: 999,
    borderWidth: 0.5,
    flex: 1,
    justifyContent: 'center',
  },
  customDisc: {borderStyle: 'dashed', borderWidth: 1},
}));

export default ColourOption;
