import {makeStyles} from '@rneui/themed';
import React from 'react';
import {SHADOWS} from '../../theme/metrics';
import Icon from '../Icon';
import Touchable from '../Touchable';

const SIZE = 58;

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

const AddButton: React.FC<AddButtonProps> = ({label, onPress}) => {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <Icon name="plus" size={30} color="onPrimary" />
    </Touchable>
  );
};

const useStyles = makeStyles(({colors}) => ({
  button: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: SIZE / 2,
    boxShadow: SHADOWS.raised,
    height: SIZE,
    justifyContent: 'center',
    width: SIZE,
  },
}));

export default AddButton;
