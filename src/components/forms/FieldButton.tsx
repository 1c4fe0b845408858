import React from 'react';
import Touchable from '../Touchable';
import FieldBox, {type FieldBoxProps} from './FieldBox';

interface FieldButtonProps extends FieldBoxProps {
  label: string;
  onPress: () => void;
}

const FieldButton: React.FC<FieldButtonProps> = ({
  label,
  text,
  icon,
  onPress,
}) => (
  <Touchable aria-label={`${label}: ${text}`} onPress={onPress}>
    <FieldBox text={text} icon={icon} />
  </Touchable>
);

export default FieldButton;
