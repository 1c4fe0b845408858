import {Platform} from 'react-native';
import Share from 'react-native-share';
import {createShareSheet} from '../../../src/services/native/shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const openMock = jest.mocked(Share.open);
const CSV_FILE = {
  path: '/cache/occasions-2027-01-09.csv',
  name: 'occasions-2027-01-09.csv',
  mimeType: 'text/csv',
};

describe.each(['android', 'ios'] as const)('shareFile on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    openMock.mockReset().mockResolvedValue({success: true, message: ''});
  });

  test('shares a file URL with its MIME type and no message', async () => {
    await createShareSheet().shareFile(CSV_FILE);

    expect(openMock).toHaveBeenCalledWith({
      url: 'file:///cache/occasions-2027-01-09.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test('percent-encodes path', async () => {
    await createShareSheet().shareFile({...CSV_FILE, path: '/my cache/#1.csv'});

    expect(openMock.mock.calls[0][0].url).toBe('file:///my%20cache/%231.csv');
  });

  test('resolves with "completed" when the library reports success', async () => {
    await expect(createShareSheet().shareFile(CSV_FILE)).resolves.toBe(
      'completed',
    );
  });

  test('resolves with "cancelled" when the sheet is dismissed', async () => {
    openMock.mockResolvedValue({
      success: false,
      dismissedAction: true,
      message: '',
    });

    await expect(createShareSheet().shareFile(CSV_FILE)).resolves.toBe(
      'cancelled',
    );
  });

  test('rejects when the library rejects', async () => {
    openMock.mockRejectedValue(new Error('activityError'));

    await expect(createShareSheet().shareFile(CSV_FILE)).rejects.toThrow(
      'activityError',
    );
  });
});
