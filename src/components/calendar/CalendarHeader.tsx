import React from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

interface CalendarHeaderProps {
  title: string;
  /** What pressing the title does, for a screen reader. */
  titleAction: string;
  /** What the arrows step through, such as "month". */
  stepName: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
  onTitlePress: () => void;
}

const CalendarHeader: React.FC<CalendarHeaderProps> = ({
  title,
  titleAction,
  stepName,
  hasPrevious,
  hasNext,
  onStep,
  onTitlePress,
}) => (
  <View style={styles.header}>
    <IconButton
      icon="chevron-left"
      label={`Previous ${stepName}`}
      disabled={!hasPrevious}
      onPress={() => onStep(-1)}
    />
    <Touchable
      aria-label={`${title}, ${titleAction}`}
      style={styles.titleButton}
      onPress={onTitlePress}>
      <AppText variant="title" style={styles.title}>
        {title}
      </AppText>
      <Icon name="menu-down" />
    </Touchable>
    <IconButton
      icon="chevron-right"
      label={`Next ${stepName}`}
      disabled={!hasNext}
      onPress={() => onStep(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  header: {alignItems: 'center', flexDirection: 'row'},
  titleButton: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  title: {flexShrink: 1, textAlign: 'center'},
});

export default CalendarHeader;
