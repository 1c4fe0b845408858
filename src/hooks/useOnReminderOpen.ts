import {delay} from 'es-toolkit';
import {useEffect} from 'react';
import {
  MODAL_DISMISSAL_MS,
  OpenModalsContext,
} from '../components/layout/OpenModalsContext';
import {useServices} from '../context/ServicesContext';
import {useRequiredContext} from '../context/useRequiredContext';

/** Closes any sheet or dialog first, because listener may need to show a dialog. */
export const useOnReminderOpen = (listener: () => void): void => {
  const {reminderScheduler} = useServices();
  const openModals = useRequiredContext(OpenModalsContext, 'OpenModalsContext');

  useEffect(
    () =>
      reminderScheduler.onOpen(async () => {
        if (openModals.size > 0) {
          openModals.forEach(closeModal => closeModal());
          await delay(2 * MODAL_DISMISSAL_MS);
        }
        listener();
      }),
    [reminderScheduler, openModals, listener],
  );
};
