import {makeStyles} from '@rneui/themed';
import React from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import Dialog from 'react-native-dialog';
import {SCREEN_MARGIN, SHADOWS} from '../theme/metrics';
import {getCardStyle} from '../theme/surfaces';
import ActionButton from './ActionButton';
import AppText from './AppText';
import {useModalRegistration} from './layout/OpenModalsContext';

export interface DialogButton {
  label: string;
  isDestructive?: boolean;
}

export interface DialogContent {
  title: string;
  message: string;
  details?: React.ReactNode;
  buttons: DialogButton[];
}

interface ConfirmationDialogProps extends DialogContent {
  isVisible: boolean;
  /** button is null when the dialog is dismissed. */
  onClose: (button: DialogButton | null) => void;
}

// Dialog.Title and Dialog.Button have fixed fonts and heights, and no role.
const ConfirmationDialog: React.FC<ConfirmationDialogProps> = ({
  isVisible,
  title,
  message,
  details,
  buttons,
  onClose,
}) => {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const handleDismiss = () => onClose(null);
  useModalRegistration(handleDismiss);

  return (
    <Dialog.Container
      aria-label={title}
      visible={isVisible}
      useNativeDriver
      blurStyle={styles.background}
      contentStyle={[
        styles.dialog,
        {maxWidth: width - 2 * SCREEN_MARGIN, maxHeight: 0.8 * height},
      ]}
      headerStyle={styles.header}
      onBackdropPress={handleDismiss}
      onRequestClose={handleDismiss}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        {details}
      </ScrollView>
      <View style={styles.buttons}>
        {buttons.map(button => (
          <ActionButton
            key={button.label}
            type="clear"
            title={button.label}
            isDestructive={button.isDestructive}
            onPress={() => onClose(button)}
          />
        ))}
      </View>
    </Dialog.Container>
  );
};

const useStyles = makeStyles(({colors}) => ({
  dialog: {
    ...getCardStyle(colors),
    // The backdrop has a fixed 0.3 opacity, which gives too little contrast in the dark theme.
    borderColor: colors.outline,
    boxShadow: SHADOWS.raised,
    margin: 0,
    minWidth: 0,
    padding: 0,
    width: 324,
  },
  background: {backgroundColor: colors.surface},
  header: {margin: 0},
  scroll: {flexGrow: 0},
  content: {gap: 8, padding: 22, paddingBottom: 10},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingBottom: 10,
    paddingHorizontal: 10,
  },
}));

export default ConfirmationDialog;
