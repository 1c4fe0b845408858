import {makeStyles} from '@rneui/themed';
import React, {useRef, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {SwipeRow} from 'react-native-swipe-list-view';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const ACTION_WIDTH = 88;
const MAX_FONT_SCALE = 1.3;

interface SwipeActionsProps {
  onDuplicate: () => void;
  onDelete: () => void;
  children: React.ReactNode;
}

const SwipeActions: React.FC<SwipeActionsProps> = ({
  onDuplicate,
  onDelete,
  children,
}) => {
  const styles = useStyles();
  const rowRef = useRef<SwipeRow<unknown>>(null);
  // Covered buttons are not mounted, so that a screen reader does not find them.
  const [isRevealed, setIsRevealed] = useState(false);

  const closeRow = () => rowRef.current?.closeRow();

  const handleDuplicate = () => {
    closeRow();
    onDuplicate();
  };

  return (
    <SwipeRow
      ref={rowRef}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      directionalDistanceChangeThreshold={10}
      rightOpenValue={-2 * ACTION_WIDTH}
      stopRightSwipe={-2 * ACTION_WIDTH}
      swipeToOpenPercent={25}
      swipeGestureBegan={() => setIsRevealed(true)}
      onRowOpen={() => setIsRevealed(true)}
      onRowDidClose={() => setIsRevealed(false)}>
      <View style={styles.actions}>
        {isRevealed && (
          <>
            <Touchable
              aria-label="Duplicate"
              style={[styles.action, styles.duplicate]}
              onPress={handleDuplicate}>
              <Icon name="content-copy" />
              <AppText
                variant="captionBold"
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                Duplicate
              </AppText>
            </Touchable>
            <Touchable
              aria-label="Delete"
              style={[styles.action, styles.delete]}
              onPress={onDelete}>
              <Icon name="trash-can-outline" color="surface" />
              <AppText
                variant="captionBold"
                color="surface"
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                Delete
              </AppText>
            </Touchable>
          </>
        )}
      </View>
      <View style={styles.foreground}>
        {children}
        {isRevealed && (
          <Pressable
            role="button"
            aria-label="Hide actions"
            style={StyleSheet.absoluteFill}
            onPress={closeRow}
          />
        )}
      </View>
    </SwipeRow>
  );
};

const useStyles = makeStyles(({colors}) => ({
  foreground: {backgroundColor: colors.surface},
  actions: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end'},
  action: {
    alignItems: 'center',
    gap: 2,
    justifyContent: 'center',
    width: ACTION_WIDTH,
  },
  duplicate: {backgroundColor: colors.surfaceVariant},
  delete: {backgroundColor: colors.red},
}));

export default SwipeActions;
