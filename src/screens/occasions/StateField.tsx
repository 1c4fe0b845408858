import React from 'react';
import {useController} from 'react-hook-form';
import FieldFrame from '../../components/forms/FieldFrame';
import {buildOptions} from '../../components/options';
import SegmentedControl from '../../components/SegmentedControl';
import {OCCASION_STATES} from '../../domain/enums';
import type {OccasionFieldProps} from './types';

const StateField: React.FC<OccasionFieldProps> = ({control}) => {
  const {field} = useController({control, name: 'state'});
  return (
    <FieldFrame label="State" hint="Your own marker">
      <SegmentedControl
        isFullWidth
        label="State"
        options={buildOptions(OCCASION_STATES)}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};

export default StateField;
