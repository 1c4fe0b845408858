import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import {getCardStyle} from '../../theme/surfaces';
import Icon, {type IconName} from '../Icon';
import PostmarkWaves from './PostmarkWaves';

interface BlankPostcardProps {
  stampIcon: IconName;
}

const BlankPostcard: React.FC<BlankPostcardProps> = ({stampIcon}) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.card, styles.backCard]} />
      <View style={[styles.card, styles.frontCard]}>
        <View style={styles.message}>
          <PostmarkWaves color="border" />
        </View>
        <View style={styles.address}>
          <View style={styles.stamp}>
            <Icon name={stampIcon} size={20} color="red" />
          </View>
          <View style={styles.addressLine} />
          <View style={styles.addressLine} />
          <View style={styles.addressLine} />
        </View>
      </View>
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  frame: {
    alignItems: 'center',
    height: 168,
    justifyContent: 'center',
    width: 216,
  },
  card: {
    ...getCardStyle(colors),
    borderRadius: 6,
    height: 130,
    position: 'absolute',
    width: 190,
  },
  backCard: {
    backgroundColor: colors.surfaceVariant,
    transform: [{rotate: '-8deg'}],
  },
  frontCard: {
    flexDirection: 'row',
    padding: 14,
    paddingLeft: 0,
    transform: [{rotate: '3deg'}],
  },
  message: {
    alignItems: 'center',
    borderRightColor: colors.border,
    borderRightWidth: 1,
    justifyContent: 'center',
    width: 96,
  },
  address: {flex: 1, gap: 15, paddingLeft: 14},
  stamp: {
    alignItems: 'center',
    alignSelf: 'flex-end',
    borderColor: colors.red,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    height: 42,
    justifyContent: 'center',
    width: 35,
  },
  addressLine: {backgroundColor: colors.outline, height: 1.5},
}));

export default BlankPostcard;
