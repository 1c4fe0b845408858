import {decodeBase64, encodeBase64} from '../../src/utils/base64';

it('encodes text as UTF-8', () => {
  expect(encodeBase64('Łódź 📮')).toBe('xYHDs2TFuiDwn5Ou');
});

it('decodes UTF-8', () => {
  expect(decodeBase64('xYHDs2TFuiDwn5Ou')).toBe('Łódź 📮');
});

it('throws URIError for bytes that are not UTF-8', () => {
  expect(() => decodeBase64('/9j/4A==')).toThrow(URIError);
});

it('decodes multi-byte text that is longer than one slice', () => {
  const text = 'Łódź,東京📮'.repeat(20_000);

  expect(decodeBase64(Buffer.from(text).toString('base64'))).toBe(text);
});
