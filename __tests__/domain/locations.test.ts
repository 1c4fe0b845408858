import {listLocations, suggestLocations} from '../../src/domain/locations';
import {buildOccasion} from '../support/builders';

describe('listLocations', () => {
  const buildOccasions = (...locations: (string | undefined)[]) =>
    locations.map(location => buildOccasion({location}));

  it('keeps the first spelling of each location', () => {
    expect(listLocations(buildOccasions('Café', 'Attic', 'cafe'))).toEqual([
      'Café',
      'Attic',
    ]);
  });

  it('omits empty locations', () => {
    expect(listLocations(buildOccasions('', undefined))).toEqual([]);
  });
});

describe('suggestLocations', () => {
  const locations = ['Kitchen table', 'Café', 'Stable', 'Attic', 'Library'];

  it('returns the first four locations for blank text', () => {
    expect(suggestLocations(locations, '')).toEqual([
      'Kitchen table',
      'Café',
      'Stable',
      'Attic',
    ]);
  });

  it('matches the start of a word', () => {
    expect(suggestLocations(locations, 'tab')).toEqual(['Kitchen table']);
  });

  it('ignores case and accents', () => {
    expect(suggestLocations(locations, 'CAFE')).toEqual(['Café']);
  });

  it('omits the location that equals the text', () => {
    expect(suggestLocations(locations, 'Attic')).toEqual([]);
  });
});
