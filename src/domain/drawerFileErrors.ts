import {InputError} from '../utils/InputError';
import {truncateText} from '../utils/text';

const MAX_QUOTED_VALUE_LENGTH = 42;

export class NewerVersionError extends InputError {
  constructor() {
    super('Update Deckle to open this file.');
  }
}

interface FieldErrorDetails {
  subject: string;
  field: string;
  value: unknown;
  /** A noun phrase that names the allowed values. */
  expected: string;
}

export class FieldError extends InputError {
  constructor({subject, field, value, expected}: FieldErrorDetails) {
    const actual =
      value === undefined
        ? `no ${field}`
        : `${field} ${truncateText(JSON.stringify(value), MAX_QUOTED_VALUE_LENGTH)}`;
    super(`${subject} has ${actual}. It must be ${expected}.`);
  }
}
