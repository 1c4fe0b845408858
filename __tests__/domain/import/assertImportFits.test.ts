import {assertImportFits} from '../../../src/domain/import/assertImportFits';
import {buildDrawer, buildPostcard} from '../../support/builders';

const buildPostcards = (count: number, noteCharacter: string) =>
  Array(count).fill(buildPostcard({note: noteCharacter.repeat(2000)}));

describe('assertImportFits', () => {
  it('accepts a backup below 32 MB', () => {
    expect(() =>
      assertImportFits(buildDrawer(), buildPostcards(5400, 'a')),
    ).not.toThrow();
  });

  it('counts the UTF-8 bytes of existing and imported postcards', () => {
    const postcards = buildPostcards(2700, '東');
    expect(() => assertImportFits(buildDrawer({postcards}), postcards)).toThrow(
      'too large to restore',
    );
  });
});
