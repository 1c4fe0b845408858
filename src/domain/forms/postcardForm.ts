import type {z} from 'zod';
import {getCurrentYear} from '../dates';
import {POSTCARD_DEFAULTS} from '../records';
import {createPostcardSchema, type PostcardInput} from '../schemas';
import {colourTextField, createNumberTextField} from './textFields';

export const createPostcardFormSchema = (maxYear: number) => {
  const postcardSchema = createPostcardSchema(maxYear);
  return postcardSchema
    .omit({id: true, catalogueNo: true, createdAt: true, updatedAt: true})
    .extend({
      keptSinceYear: createNumberTextField(postcardSchema.shape.keptSinceYear),
      noteCount: createNumberTextField(postcardSchema.shape.noteCount),
      colour: colourTextField,
    });
};

export type PostcardFormValues = z.input<
  ReturnType<typeof createPostcardFormSchema>
>;

export const getPostcardFormValues = (
  source?: Partial<PostcardInput>,
): PostcardFormValues => {
  const postcard = {
    ...POSTCARD_DEFAULTS,
    name: '',
    keptSinceYear: getCurrentYear(),
    // The form library replaces undefined with the field's initial value.
    illustration: null,
    ...source,
  };
  return {
    ...postcard,
    keptSinceYear: String(postcard.keptSinceYear),
    noteCount: String(postcard.noteCount),
  };
};

/** Keeps the fields that the cards of one box usually share. */
export const getNextPostcardFormValues = ({
  keptSinceYear,
  paperStock,
  format,
  finish,
  status,
}: PostcardInput): PostcardFormValues =>
  getPostcardFormValues({keptSinceYear, paperStock, format, finish, status});
