import {
  foldText,
  formatCount,
  joinParts,
  truncateText,
} from '../../src/utils/text';

describe('foldText', () => {
  it.each([
    ['HARBOUR', 'harbour'],
    ['Noël', 'noel'],
    ['Łódź', 'lodz'],
    ['Tromsø', 'tromso'],
    ['Straße', 'strasse'],
    ['МОСКВА', 'москва'],
    ['ＰＣ７', 'pc7'],
    ['d’or', "d'or"],
    ['東京 📮', '東京 📮'],
  ])('folds %s to %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});

describe('truncateText', () => {
  it('keeps text of maxLength code points', () => {
    expect(truncateText('📮📮📮', 3)).toBe('📮📮📮');
  });

  it('counts the ellipsis in maxLength', () => {
    expect(truncateText('Harbour', 5)).toBe('Harb…');
  });

  it('does not split a surrogate pair', () => {
    expect(truncateText('📮📮📮📮📮', 4)).toBe('📮📮📮…');
  });

  it('leaves no space before the ellipsis', () => {
    expect(truncateText('Old bridge', 5)).toBe('Old…');
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 postcards'],
    [1, '1 postcard'],
    [1919, '1,919 postcards'],
  ])('formats %d as "%s"', (count, expected) => {
    expect(formatCount(count, 'postcard')).toBe(expected);
  });
});

describe('joinParts', () => {
  it('omits empty parts', () => {
    expect(joinParts('Calm', '', undefined, false, 'Attic')).toBe(
      'Calm · Attic',
    );
  });
});
