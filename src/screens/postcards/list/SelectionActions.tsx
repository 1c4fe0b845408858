import React from 'react';
import NarrowBarButton from '../../../components/layout/NarrowBarButton';
import Sheet from '../../../components/layout/Sheet';
import {useSheet} from '../../../components/layout/useSheet';
import OptionList from '../../../components/OptionList';
import {buildOptions} from '../../../components/options';
import {STATUSES, type Status} from '../../../domain/enums';
import {formatEnumLabel} from '../../../domain/labels';
import type {BulkChanges} from '../../../domain/undo';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {applyBulkChanges} from '../../../store/recordThunks';
import {selectPostcards} from '../../../store/selectors';
import {formatCount} from '../../../utils/text';
import {useDeletePostcards} from '../useDeletePostcards';

interface SelectionActionsProps {
  selectedIds: ReadonlySet<string>;
  onDone: () => void;
}

const SelectionActions: React.FC<SelectionActionsProps> = ({
  selectedIds,
  onDone,
}) => {
  const dispatch = useAppDispatch();
  const postcards = useAppSelector(selectPostcards);
  const deletePostcards = useDeletePostcards();
  const statusSheet = useSheet();

  const isEmpty = selectedIds.size === 0;
  const areAllFavourites =
    !isEmpty &&
    postcards.every(({id, favourite}) => favourite || !selectedIds.has(id));

  const applyChanges = (changes: BulkChanges, outcome: string) => {
    dispatch(
      applyBulkChanges(
        selectedIds,
        changes,
        `${formatCount(selectedIds.size, 'postcard')} ${outcome}`,
      ),
    );
    onDone();
  };

  const handleStatusChange = (status: Status) =>
    applyChanges({status}, `marked ${formatEnumLabel(status).toLowerCase()}`);

  return (
    <>
      <NarrowBarButton
        icon="tag-outline"
        title="Status"
        aria-label="Set status"
        disabled={isEmpty}
        onPress={statusSheet.open}
      />
      {areAllFavourites ? (
        <NarrowBarButton
          type="outline"
          icon="star-off-outline"
          title="Unstar"
          onPress={() =>
            applyChanges({favourite: false}, 'removed from favourites')
          }
        />
      ) : (
        <NarrowBarButton
          type="outline"
          icon="star-outline"
          title="Favourite"
          disabled={isEmpty}
          onPress={() => applyChanges({favourite: true}, 'added to favourites')}
        />
      )}
      <NarrowBarButton
        isDestructive
        type="outline"
        icon="trash-can-outline"
        title="Delete"
        disabled={isEmpty}
        onPress={() => deletePostcards(selectedIds, onDone)}
      />
      {statusSheet.isOpen && (
        <Sheet title="Set status" onClose={statusSheet.close}>
          <OptionList
            label="Status"
            options={buildOptions(STATUSES)}
            value={undefined}
            onChange={handleStatusChange}
          />
        </Sheet>
      )}
    </>
  );
};

export default SelectionActions;
