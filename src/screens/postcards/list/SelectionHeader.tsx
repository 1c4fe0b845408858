import React from 'react';
import ActionButton from '../../../components/ActionButton';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import {useAnnouncement} from '../../../components/useAnnouncement';
import type {Postcard} from '../../../domain/schemas';
import {formatInteger} from '../../../utils/numbers';

interface SelectionHeaderProps {
  results: Postcard[];
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: Set<string>) => void;
  onClose: () => void;
}

const SelectionHeader: React.FC<SelectionHeaderProps> = ({
  results,
  selectedIds,
  onChange,
  onClose,
}) => {
  const title = `${formatInteger(selectedIds.size)} selected`;
  const areAllSelected = results.every(({id}) => selectedIds.has(id));
  useAnnouncement(title);

  const handleSelectAll = () =>
    onChange(new Set([...selectedIds, ...results.map(({id}) => id)]));

  return (
    <ScreenHeader title={title} closeLabel="End selection" onBack={onClose}>
      {areAllSelected ? (
        <ActionButton
          type="clear"
          title="Select none"
          onPress={() => onChange(new Set())}
        />
      ) : (
        <ActionButton
          type="clear"
          title="Select all"
          onPress={handleSelectAll}
        />
      )}
    </ScreenHeader>
  );
};

export default SelectionHeader;
