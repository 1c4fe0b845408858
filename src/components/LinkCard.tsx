import {makeStyles} from '@rneui/themed';
import React from 'react';
import {CARD_PADDING} from '../theme/metrics';
import {getCardStyle} from '../theme/surfaces';
import Touchable, {type TouchableProps} from './Touchable';

const LinkCard: React.FC<TouchableProps> = ({style, ...touchableProps}) => {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...touchableProps} />;
};

const useStyles = makeStyles(({colors}) => ({
  card: {...getCardStyle(colors), overflow: 'hidden', padding: CARD_PADDING},
}));

export default LinkCard;
