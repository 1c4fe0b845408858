import {useContext, type Context} from 'react';

export const useRequiredContext = <Value>(
  context: Context<Value | null>,
): Value => {
  const value = useContext(context);
  if (value === null) {
    throw new Error('context is read outside its provider');
  }
  return value;
};
