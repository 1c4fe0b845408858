import {z} from 'zod';
import {parseDecimal} from '../../utils/numbers';
import {normalizeHexColour} from '../colours';
import {colourField} from '../fields';

/** Reads typed text as a number and applies the rules of field. */
export const createNumberTextField = (field: z.ZodType<number, number>) =>
  z.string().transform(parseDecimal).pipe(field);

export const colourTextField = z
  .string()
  .transform(normalizeHexColour)
  .pipe(colourField);
