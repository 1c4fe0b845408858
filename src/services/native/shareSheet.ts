import Share from 'react-native-share';
import type {ShareSheet} from '../types';
import {convertPathToUri} from './fileUri';

export const createShareSheet = (): ShareSheet => ({
  // path must be in the cache directory, the only app directory that the
  // library's Android FileProvider serves. Its last segment is the shared name.
  shareFile: async ({path, mimeType}) => {
    const {success} = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'completed' : 'cancelled';
  },
});
