import React from 'react';
import {truncateText} from '../../utils/text';
import Chip from '../Chip';

const MAX_LABEL_LENGTH = 22;

interface RemovableFilterChipProps {
  label: string;
  onRemove: () => void;
}

const RemovableFilterChip: React.FC<RemovableFilterChipProps> = ({
  label,
  onRemove,
}) => (
  <Chip
    isSelected
    label={truncateText(label, MAX_LABEL_LENGTH)}
    aria-label={`Remove filter: ${label}`}
    trailingIcon="close"
    onPress={onRemove}
  />
);

export default RemovableFilterChip;
