import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import {getInputBoxStyle} from '../../theme/surfaces';
import AppText from '../AppText';
import Icon, {type IconName} from '../Icon';

export interface FieldBoxProps {
  text: string;
  /** Without an icon, the box shows a chevron. */
  icon?: IconName;
}

/** Shows a picker's value in the style of an input. */
const FieldBox: React.FC<FieldBoxProps> = ({text, icon}) => {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {icon && <Icon name={icon} size={20} color="textSecondary" />}
      <AppText variant="input" numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
      {!icon && <Icon name="chevron-down" color="textSecondary" />}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  box: {...getInputBoxStyle(colors), gap: 6, paddingLeft: 12, paddingRight: 8},
  text: {flex: 1},
}));

export default FieldBox;
