import {delay} from 'es-toolkit';
import React, {createContext, useCallback, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import ConfirmationDialog, {
  type DialogButton,
  type DialogContent,
} from '../components/ConfirmationDialog';
import {
  MODAL_DISMISSAL_MS,
  OpenModalsContext,
} from '../components/layout/OpenModalsContext';
import {useSingleFlight} from '../hooks/useSingleFlight';
import {useRequiredContext} from './useRequiredContext';

/** Resolves, once the dialog has closed, with the pressed button or null. */
type ShowDialog = (content: DialogContent) => Promise<DialogButton | null>;

type DialogProps = React.ComponentProps<typeof ConfirmationDialog>;

const DialogContext = createContext<ShowDialog | null>(null);

export const DialogProvider: React.FC<React.PropsWithChildren> = ({
  children,
}) => {
  const [dialogProps, setDialogProps] = useState<DialogProps | null>(null);
  const [openModals] = useState(() => new Set<() => void>());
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
        await delay(MODAL_DISMISSAL_MS);
        setDialogProps(null);
        return button;
      }),
    [runSingleFlight],
  );

  return (
    <OpenModalsContext value={openModals}>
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
    </OpenModalsContext>
  );
};

export const useShowDialog = () =>
  useRequiredContext(DialogContext, 'DialogContext');
