import {ListItem} from '@rneui/themed';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {buildAccessibilityLabel} from '../accessibilityLabel';
import AppText from '../AppText';
import Icon, {type IconName} from '../Icon';
import Touchable from '../Touchable';

interface IconRowProps {
  icon: IconName;
  title: string;
  caption?: string;
  /** Shown instead of the chevron of a pressable row. */
  value?: string;
  isDestructive?: boolean;
  onPress?: () => void;
  /** The control of a row that is not pressable. */
  children?: React.ReactNode;
}

const IconRow: React.FC<IconRowProps> = ({
  icon,
  title,
  caption,
  value,
  isDestructive,
  onPress,
  children,
}) => {
  const color = isDestructive ? 'red' : 'text';
  const label = (
    <View style={[styles.label, onPress && styles.shrinking]}>
      <Icon name={icon} color={color} />
      <View style={styles.shrinking}>
        <AppText variant="input" color={color}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );

  if (!onPress) {
    return (
      <ListItem containerStyle={styles.wrapping}>
        {label}
        {children}
      </ListItem>
    );
  }
  return (
    <Touchable
      aria-label={buildAccessibilityLabel(title, caption, value)}
      onPress={() => onPress()}>
      <ListItem>
        {label}
        {value ? (
          <AppText variant="labelMedium">{value}</AppText>
        ) : (
          !isDestructive && <Icon name="chevron-right" color="outline" />
        )}
      </ListItem>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  wrapping: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  label: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: 12,
    maxWidth: '100%',
    paddingRight: 6,
    paddingVertical: 6,
  },
  shrinking: {flexShrink: 1},
});

export default IconRow;
