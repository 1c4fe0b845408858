import {makeStyles} from '@rneui/themed';
import React from 'react';
import {getInputBoxStyle} from '../../theme/surfaces';
import AppText from '../AppText';
import Icon, {type IconName} from '../Icon';
import Touchable from '../Touchable';

interface FieldButtonProps {
  label: string;
  text: string;
  /** Without an icon, the button shows a chevron. */
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
const FieldButton: React.FC<FieldButtonProps> = ({
  label,
  text,
  icon,
  onPress,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      style={styles.box}
      onPress={onPress}>
      {icon && <Icon name={icon} size={20} color="textSecondary" />}
      <AppText variant="input" numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
      {!icon && <Icon name="chevron-down" color="textSecondary" />}
    </Touchable>
  );
};

const useStyles = makeStyles(({colors}) => ({
  box: {...getInputBoxStyle(colors), gap: 6, paddingLeft: 12, paddingRight: 8},
  text: {flex: 1},
}));

export default FieldButton;
