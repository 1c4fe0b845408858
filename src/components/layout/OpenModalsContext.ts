import {createContext, useContext, useEffect} from 'react';

// Until a modal has finished closing, iOS presents no other modal, share sheet
// or picker. react-native-dialog's fade-out takes 300 ms.
export const MODAL_DISMISSAL_MS = 400;

/** Holds the close function of each open sheet and dialog. */
export const OpenModalsContext = createContext<Set<() => void> | null>(null);

export const useModalRegistration = (onClose: () => void): void => {
  const openModals = useContext(OpenModalsContext);
  useEffect(() => {
    openModals?.add(onClose);
    return () => {
      openModals?.delete(onClose);
    };
  }, [openModals, onClose]);
};
