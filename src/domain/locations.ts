import {uniqBy} from 'es-toolkit';
import {foldText} from '../utils/text';
import type {Occasion} from './schemas';

const MAX_LOCATION_SUGGESTIONS = 4;

/** Returns the distinct locations in the order of sortedOccasions. */
export const listLocations = (sortedOccasions: Occasion[]): string[] => {
  const locations = new Set(
    sortedOccasions.map(({location}) => location ?? ''),
  );
  return uniqBy([...locations].filter(Boolean), foldText);
};

export const suggestLocations = (
  locations: string[],
  text: string,
): string[] => {
  const foldedText = foldText(text.trim());
  const suggestions: string[] = [];
  for (const location of locations) {
    // The leading spaces restrict a match to the start of a word.
    if (
      location !== text.trim() &&
      ` ${foldText(location)}`.includes(` ${foldedText}`)
    ) {
      suggestions.push(location);
    }
    if (suggestions.length === MAX_LOCATION_SUGGESTIONS) {
      break;
    }
  }
  return suggestions;
};
