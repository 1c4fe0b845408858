import {useTheme} from '@rneui/themed';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {OccasionState, Status} from '../../domain/enums';
import {formatEnumLabel} from '../../domain/labels';
import {getTint, type ColorToken} from '../../theme/colors';
import AppText from '../AppText';

type TagValue = Status | OccasionState | 'adjusted' | 'skipped';

const TAG_COLORS: Record<TagValue, ColorToken> = {
  inDrawer: 'textSecondary',
  onDisplay: 'green',
  lent: 'blue',
  sent: 'purple',
  missing: 'red',
  kept: 'green',
  open: 'blue',
  adjusted: 'blue',
  skipped: 'red',
};

interface TagProps {
  value: TagValue;
}

const Tag: React.FC<TagProps> = ({value}) => {
  const {colors} = useTheme().theme;
  const color = TAG_COLORS[value];
  return (
    <View style={[styles.tag, {backgroundColor: getTint(colors[color])}]}>
      <AppText variant="labelSmall" color={color}>
        {formatEnumLabel(value)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {borderRadius: 5, paddingHorizontal: 7, paddingVertical: 3},
});

export default Tag;
