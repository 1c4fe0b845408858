import {Card} from '@rneui/themed';
import React from 'react';
import ColourField from '../../components/forms/ColourField';
import EnumField from '../../components/forms/EnumField';
import NoteField from '../../components/forms/NoteField';
import RatingField from '../../components/forms/RatingField';
import StepperField from '../../components/forms/StepperField';
import TextField from '../../components/forms/TextField';
import type {FormControl} from '../../components/forms/types';
import Columns from '../../components/layout/Columns';
import {BACK_NOTE_TYPES, CONDITIONS} from '../../domain/enums';
import {MAX_FOLDS} from '../../domain/fields';
import type {BackNoteFormValues} from '../../domain/forms/backNoteForm';
import DateTimeField from '../entries/DateTimeField';
import PostcardField from '../entries/PostcardField';

interface BackNoteFieldsProps {
  control: FormControl<BackNoteFormValues>;
}

const BackNoteFields: React.FC<BackNoteFieldsProps> = ({control}) => (
  <>
    <PostcardField control={control} name="postcardId" />
    <Card>
      <DateTimeField control={control} name="at" />
      <Columns>
        <EnumField
          control={control}
          name="type"
          label="Type"
          values={BACK_NOTE_TYPES}
        />
        <EnumField
          control={control}
          name="condition"
          label="Condition"
          values={CONDITIONS}
        />
      </Columns>
      <Columns>
        <TextField
          control={control}
          name="widthCm"
          label="Width in cm"
          keyboardType="decimal-pad"
        />
        <StepperField
          control={control}
          name="folds"
          label="Folds"
          max={MAX_FOLDS}
        />
      </Columns>
      <NoteField
        control={control}
        name="note"
        placeholder="What it says, or what you notice"
      />
    </Card>
    <Card>
      <ColourField control={control} name="colour" />
      <RatingField
        control={control}
        name="interest"
        label="Interest"
        hint="Your own number for this note"
      />
    </Card>
  </>
);

export default React.memo(BackNoteFields);
