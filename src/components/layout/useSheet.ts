import {useState} from 'react';
import {Keyboard} from 'react-native';

export const useSheet = () => {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    open: () => {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
};
