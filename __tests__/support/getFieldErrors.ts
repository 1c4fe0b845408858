import type {z} from 'zod';

/** Maps the path of each invalid field in values to its message. */
export const getFieldErrors = (schema: z.ZodType, values: unknown) =>
  Object.fromEntries(
    (schema.safeParse(values).error?.issues ?? []).map(({path, message}) => [
      path.join('.'),
      message,
    ]),
  );
