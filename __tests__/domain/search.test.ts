import {matchSearchTerms, parseSearchQuery} from '../../src/domain/search';
import {buildOccasion, buildPostcard} from '../support/builders';

const postcard = buildPostcard({
  catalogueNo: 7,
  name: 'Noël in Łódź (east)',
  note: 'Привет из Москвы. 東京のポスト 📮',
});
const occasion = buildOccasion({location: 'Café', note: 'Read aloud'});

describe('a postcard', () => {
  const matchQuery = (query: string) =>
    matchSearchTerms(parseSearchQuery(query), postcard, postcard);

  it.each([
    '',
    '  ',
    'noel',
    'NOËL',
    'lodz',
    'lodz  noel',
    '(east',
    'МОСКВ',
    '東京',
    'ﾎﾟｽﾄ',
    '📮',
    'noel привет',
  ])('matches the text query "%s"', query => {
    expect(matchQuery(query)).toBe(true);
  });

  it.each(['7', '0007', 'pc7', 'PC-0007', 'PC 7', 'PC-', 'PC-00', '7 noel'])(
    'matches the number query "%s"',
    query => {
      expect(matchQuery(query)).toBe(true);
    },
  );

  it.each(['paris', 'noel paris', '70', 'PC-0070', 'PC-01', '.*'])(
    'does not match "%s"',
    query => {
      expect(matchQuery(query)).toBe(false);
    },
  );
});

describe('an entry', () => {
  const matchQuery = (query: string) =>
    matchSearchTerms(parseSearchQuery(query), postcard, occasion);

  it.each([
    ['location', 'cafe'],
    ['note', 'aloud'],
    ['postcard name', 'noel'],
    ['postcard number', 'pc7'],
  ])('matches by its %s', (_, query) => {
    expect(matchQuery(query)).toBe(true);
  });

  it('does not match by the note of its postcard', () => {
    expect(matchQuery('привет')).toBe(false);
  });

  it('does not match a word that spans location and note', () => {
    expect(matchQuery('caferead')).toBe(false);
  });
});
