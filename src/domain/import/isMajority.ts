/** Returns false when values is empty. */
export const isMajority = (
  values: string[],
  predicate: (value: string) => boolean,
): boolean => values.filter(predicate).length > values.length / 2;
