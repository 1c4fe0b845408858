import {Card} from '@rneui/themed';
import React from 'react';
import ColourField from '../../../components/forms/ColourField';
import EnumField from '../../../components/forms/EnumField';
import NoteField from '../../../components/forms/NoteField';
import StepperField from '../../../components/forms/StepperField';
import TextField from '../../../components/forms/TextField';
import type {FormControl} from '../../../components/forms/types';
import Columns from '../../../components/layout/Columns';
import {FINISHES, FORMATS, PAPER_STOCKS, STATUSES} from '../../../domain/enums';
import {MAX_NOTE_COUNT} from '../../../domain/fields';
import type {PostcardFormValues} from '../../../domain/forms/postcardForm';

interface PostcardFieldsProps {
  control: FormControl<PostcardFormValues>;
  shouldFocusName: boolean;
}

const PostcardFields: React.FC<PostcardFieldsProps> = ({
  control,
  shouldFocusName,
}) => (
  <>
    <Card>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoFocus={shouldFocusName}
        returnKeyType="done"
      />
      <Columns>
        <TextField
          control={control}
          name="keptSinceYear"
          label="Kept since"
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <EnumField
          control={control}
          name="status"
          label="Status"
          values={STATUSES}
        />
      </Columns>
    </Card>
    <Card>
      <ColourField control={control} name="colour" />
      <Columns>
        <EnumField
          control={control}
          name="format"
          label="Format"
          values={FORMATS}
        />
        <EnumField
          control={control}
          name="paperStock"
          label="Paper stock"
          values={PAPER_STOCKS}
        />
      </Columns>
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
    </Card>
    <Card>
      <NoteField
        control={control}
        name="note"
        placeholder="Who sent it, or where you found it"
      />
    </Card>
  </>
);

export default React.memo(PostcardFields);
