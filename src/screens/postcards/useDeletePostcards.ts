import {listEntryCounts} from '../../domain/labels';
import {collectLinkedRecords} from '../../domain/records';
import type {RecordSet} from '../../domain/schemas';
import {useAppStore} from '../../hooks/store';
import {useDialogs} from '../../hooks/useDialogs';
import {deleteRecords} from '../../store/recordThunks';
import {formatCount} from '../../utils/text';

const buildConfirmation = ({postcards, occasions, backNotes}: RecordSet) => {
  const isSingle = postcards.length === 1;
  const title = isSingle
    ? `Delete “${postcards[0].name}”?`
    : `Delete ${formatCount(postcards.length, 'postcard')}?`;
  const [possessive, pronoun] = isSingle ? ['Its', 'it'] : ['Their', 'them'];
  const entryCounts = listEntryCounts(occasions.length, backNotes.length).join(
    ' and ',
  );

  return entryCounts
    ? {
        title,
        message: `${possessive} ${entryCounts} will be deleted with ${pronoun}.`,
        confirmLabel: 'Delete all',
      }
    : {
        title,
        message: `No occasions or back notes are linked to ${pronoun}.`,
        confirmLabel: 'Delete',
      };
};

/** Returns a function that confirms, then deletes postcards with their entries. */
export const useDeletePostcards = () => {
  const store = useAppStore();
  const {confirmAction} = useDialogs();

  return async (ids: ReadonlySet<string>, onDeleted: () => void) => {
    const records = collectLinkedRecords(store.getState().drawer, ids);
    if (await confirmAction(buildConfirmation(records))) {
      const subject =
        ids.size === 1 ? 'Postcard' : formatCount(ids.size, 'postcard');
      store.dispatch(deleteRecords(records, `${subject} deleted`));
      onDeleted();
    }
  };
};
