// The file library's 'utf8' mode converts in JavaScript, which is over 20 times
// slower on Hermes than these engine built-ins.
declare const atob: (base64: string) => string;
declare const btoa: (binary: string) => string;

// escape can triple its input, so decoding in slices lowers peak memory.
const DECODE_SLICE_BYTES = 32 * 1024;

/** Throws URIError when text contains a lone surrogate. */
export const encodeBase64 = (text: string): string =>
  btoa(unescape(encodeURIComponent(text)));

/** Throws URIError when the bytes are not UTF-8. A BOM is kept. */
export const decodeBase64 = (base64: string): string => {
  const bytes = atob(base64);
  const parts: string[] = [];
  let start = 0;
  while (start < bytes.length) {
    // A comma is never part of a multi-byte character.
    const commaIndex = bytes.indexOf(',', start + DECODE_SLICE_BYTES);
    const end = commaIndex < 0 ? bytes.length : commaIndex;
    parts.push(decodeURIComponent(escape(bytes.slice(start, end))));
    start = end;
  }
  return parts.join('');
};
