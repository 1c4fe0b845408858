import type {DialogContent} from '../components/ConfirmationDialog';
import {useShowDialog} from '../context/DialogContext';
import {InputError} from '../utils/InputError';

interface Confirmation extends Omit<DialogContent, 'buttons'> {
  confirmLabel: string;
  cancelLabel?: string;
}

export const useDialogs = () => {
  const showDialog = useShowDialog();

  const confirmAction = async ({
    confirmLabel,
    cancelLabel = 'Cancel',
    ...content
  }: Confirmation) => {
    const confirmButton = {label: confirmLabel, isDestructive: true};
    const buttons = [{label: cancelLabel}, confirmButton];
    return (await showDialog({...content, buttons})) === confirmButton;
  };

  const showMessage = async (title: string, message: string) => {
    await showDialog({title, message, buttons: [{label: 'OK'}]});
  };

  /** Explains why a picked file was rejected, without showing a library's text. */
  const showFileError = (title: string, error: unknown) => {
    const reason =
      error instanceof InputError
        ? error.message
        : 'This file could not be opened. Check that it is stored on this phone.';
    return showMessage(title, `${reason} Nothing was changed.`);
  };

  return {confirmAction, showMessage, showFileError};
};
