import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import {CONTROL_HEIGHT, CONTROL_RADIUS, SHADOWS} from '../../theme/metrics';
import AppText from '../AppText';
import Touchable from '../Touchable';
import {useAnnouncement} from '../useAnnouncement';

interface SnackbarProps {
  message: string;
  onUndo?: () => void;
}

const Snackbar: React.FC<SnackbarProps> = ({message, onUndo}) => {
  const styles = useStyles();
  useAnnouncement(onUndo ? `${message}. Undo is available.` : message);
  return (
    <View pointerEvents={onUndo ? 'auto' : 'none'} style={styles.snackbar}>
      <AppText role="alert" color="background" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable style={styles.action} onPress={onUndo}>
          <AppText variant="button" color="background">
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  snackbar: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: CONTROL_RADIUS,
    boxShadow: SHADOWS.raised,
    flex: 1,
    flexDirection: 'row',
  },
  message: {flex: 1, paddingLeft: 16, paddingRight: 4, paddingVertical: 14},
  action: {
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
  },
}));

export default Snackbar;
