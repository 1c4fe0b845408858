import {Card} from '@rneui/themed';
import React from 'react';
import EnumField from '../../components/forms/EnumField';
import NoteField from '../../components/forms/NoteField';
import RatingField from '../../components/forms/RatingField';
import StepperField from '../../components/forms/StepperField';
import Columns from '../../components/layout/Columns';
import {FINISHES} from '../../domain/enums';
import {MAX_NOTE_COUNT} from '../../domain/fields';
import type {Postcard} from '../../domain/schemas';
import DateTimeField from '../entries/DateTimeField';
import PostcardField from '../entries/PostcardField';
import LocationField from './LocationField';
import MoodField from './MoodField';
import StateField from './StateField';
import TemperatureField from './TemperatureField';
import type {OccasionFieldProps} from './types';

interface OccasionFieldsProps extends OccasionFieldProps {
  onPostcardSelect?: (postcard: Postcard) => void;
}

const OccasionFields: React.FC<OccasionFieldsProps> = ({
  control,
  onPostcardSelect,
}) => (
  <>
    <PostcardField
      control={control}
      name="postcardId"
      onSelect={onPostcardSelect}
    />
    <Card>
      <DateTimeField control={control} name="at" />
      <LocationField control={control} />
      <Columns>
        <TemperatureField control={control} />
        <StateField control={control} />
      </Columns>
    </Card>
    <Card>
      <MoodField control={control} />
      <RatingField
        control={control}
        name="keepMatch"
        label="Keep match"
        hint="Your own number for the card"
      />
      <RatingField
        control={control}
        name="backMatch"
        label="Back match"
        hint="Your own number for its back"
      />
    </Card>
    <Card>
      <Columns>
        <EnumField
          control={control}
          name="finish"
          label="Finish"
          values={FINISHES}
        />
        <StepperField
          control={control}
          name="noteCount"
          label="Note count"
          max={MAX_NOTE_COUNT}
        />
      </Columns>
      <NoteField
        control={control}
        name="note"
        placeholder="What you would like to remember"
      />
    </Card>
  </>
);

export default OccasionFields;
