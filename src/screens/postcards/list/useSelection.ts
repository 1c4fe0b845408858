import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

/** selectedIds is null outside selection mode. */
export const useSelection = () => {
  const navigation = useRootNavigation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );

  const endSelection = () => setSelectedIds(null);

  const toggleId = useCallback(
    (id: string) =>
      setSelectedIds(currentIds => {
        const ids = new Set(currentIds);
        if (!ids.delete(id)) {
          ids.add(id);
        }
        return ids;
      }),
    [],
  );

  // Going back ends selection mode. POP_TO, from a reminder tap, is dispatched unchanged.
  usePreventRemove(selectedIds !== null, ({data}) => {
    if (data.action.type === 'POP_TO') {
      navigation.dispatch(data.action);
    } else {
      endSelection();
    }
  });

  return {selectedIds, setSelectedIds, toggleId, endSelection};
};
