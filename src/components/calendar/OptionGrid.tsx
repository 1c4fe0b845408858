import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import {CONTROL_RADIUS} from '../../theme/metrics';
import AppText from '../AppText';
import type {ChoiceProps} from '../options';
import Touchable from '../Touchable';

interface OptionGridProps extends ChoiceProps<number> {
  columnCount: number;
}

const OptionGrid: React.FC<OptionGridProps> = ({
  label,
  options,
  value,
  columnCount,
  onChange,
}) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[
              styles.cell,
              isSelected && styles.selected,
              {minWidth: `${99.9 / columnCount}%`},
            ]}
            onPress={() => onChange(option.value)}>
            <AppText color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  grid: {
    alignContent: 'space-around',
    flexDirection: 'row',
    flexGrow: 1,
    flexWrap: 'wrap',
  },
  cell: {
    alignItems: 'center',
    borderRadius: CONTROL_RADIUS,
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: 6,
  },
  selected: {backgroundColor: colors.primary},
}));

export default OptionGrid;
