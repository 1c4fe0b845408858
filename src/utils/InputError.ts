/** Rejected input. Unlike other errors, its message is written for the user. */
export class InputError extends Error {}
