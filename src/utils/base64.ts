// The file library's 'utf8' mode converts in JavaScript, which is over 20 times
// slower on Hermes than these engine built-ins.
declare const atob: (base64: string) => string;
declare const btoa: (binary: string) => string;

/** Throws URIError when text contains a lone surrogate. */
export const encodeBase64 = (text: string): string =>
  btoa(unescape(encodeURIComponent(text)));

/** Throws URIError when the bytes are not UTF-8. A BOM is kept. */
export const decodeBase64 = (base64: string): string =>
  decodeURIComponent(escape(atob(base64)));
