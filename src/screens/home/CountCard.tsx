import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon, {type IconName} from '../../components/Icon';
import LinkCard from '../../components/LinkCard';
import type {ColorToken} from '../../theme/colors';
import {formatInteger} from '../../utils/numbers';

interface CountCardProps {
  title: string;
  count: number;
  icon: IconName;
  iconColor: ColorToken;
  onPress: () => void;
}

const CountCard: React.FC<CountCardProps> = ({
  title,
  count,
  icon,
  iconColor,
  onPress,
}) => (
  <LinkCard
    aria-label={`${title}, ${formatInteger(count)}`}
    style={styles.card}
    onPress={onPress}>
    <View style={styles.row}>
      <AppText variant="number">{formatInteger(count)}</AppText>
      <Icon name={icon} color={iconColor} />
    </View>
    <AppText variant="subtitle">{title}</AppText>
  </LinkCard>
);

const styles = StyleSheet.create({
  card: {flexGrow: 1, minWidth: '46%', paddingVertical: 12},
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});

export default CountCard;
