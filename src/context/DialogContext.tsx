import {delay} from 'es-toolkit';
import React, {createContext, useCallback, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import ConfirmationDialog, {
  type DialogButton,
  type DialogContent,
} from '../components/ConfirmationDialog';
import {useSingleFlight} from '../hooks/useSingleFlight';
import {useRequiredContext} from './useRequiredContext';

// react-native-dialog fades out for 300 ms. Until it has closed it cannot be
// reopened, and iOS presents no other modal, share sheet or picker.
const DISMISSAL_DURATION_MS = 400;

/** Resolves, once the dialog has closed, with the pressed button or null. */
type ShowDialog = (content: DialogContent) => Promise<DialogButton | null>;

type DialogProps = React.ComponentProps<typeof ConfirmationDialog>;

const DialogContext = createContext<ShowDialog | null>(null);

export const DialogProvider: React.FC<React.PropsWithChildren> = ({
  children,
}) => {
  const [dialogProps, setDialogProps] = useState<DialogProps | null>(null);
  // A double tap must not ask the same question twice.
  const runSingleFlight = useSingleFlight();

  const showDialog: ShowDialog = useCallback(
    content =>
      runSingleFlight(async () => {
        Keyboard.dismiss();
        const button = await new Promise<DialogButton | null>(resolve =>
          setDialogProps({...content, isVisible: true, onClose: resolve}),
        );
        setDialogProps(props => props && {...props, isVisible: false});
        await delay(DISMISSAL_DURATION_MS);
        setDialogProps(null);
        return button;
      }),
    [runSingleFlight],
  );

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialogProps && (
        <>
          {/* Blocks touches between the dialog's closing and its result. */}
          <View collapsable={false} style={StyleSheet.absoluteFill} />
          <ConfirmationDialog {...dialogProps} />
        </>
      )}
    </DialogContext>
  );
};

export const useShowDialog = () => useRequiredContext(DialogContext);
