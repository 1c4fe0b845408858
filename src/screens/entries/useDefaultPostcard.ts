import type {Postcard} from '../../domain/schemas';
import {useAppSelector} from '../../hooks/store';
import {selectPostcardById, selectPostcards} from '../../store/selectors';

/** The postcard that a new entry starts with: the requested one, or the only one. */
export const useDefaultPostcard = (postcardId?: string): Postcard | undefined =>
  useAppSelector(state => {
    const postcards = selectPostcards(state);
    return postcards.length === 1
      ? postcards[0]
      : selectPostcardById(state, postcardId);
  });
