import {deburr, memoize} from 'es-toolkit';
import {formatInteger} from './numbers';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
// Latin letters that NFKD leaves intact (ł, ø, ß), combining marks and curly apostrophes.
const FOLDABLE_PATTERN = /[\u00df-\u017f\u0300-\u036f‘’]/g;

const foldCharacter = memoize((character: string) =>
  '‘’'.includes(character) ? "'" : deburr(character),
);

/** Removes differences of case, accent, character width and apostrophe style. */
export const foldText = (text: string): string =>
  NON_ASCII_PATTERN.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(FOLDABLE_PATTERN, foldCharacter)
    : text.toLowerCase();

export const compareStrings = (left: string, right: string): number => {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
};

/** maxLength counts code points and includes the ellipsis. */
export const truncateText = (text: string, maxLength: number): string => {
  if (text.length <= maxLength) {
    return text;
  }
  const codePoints = Array.from(text.slice(0, 2 * maxLength + 1));
  return codePoints.length <= maxLength
    ? text
    : `${codePoints
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
};

export const pluralizeNoun = (count: number, noun: string): string =>
  count === 1 ? noun : `${noun}s`;

export const formatCount = (count: number, noun: string): string =>
  `${formatInteger(count)} ${pluralizeNoun(count, noun)}`;

/** Joins the non-empty parts with a middle dot. */
export const joinParts = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');
