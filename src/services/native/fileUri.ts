const FILE_SCHEME = 'file://';

export const convertPathToUri = (path: string): string =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const convertUriToPath = (uri: string): string =>
  decodeURIComponent(uri.slice(FILE_SCHEME.length));
