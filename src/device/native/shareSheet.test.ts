import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('shares text without failing on cancel', async () => {
  await shareSheet.shareText('https://kabidhi.example/p/MWZ-7K4Q');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'https://kabidhi.example/p/MWZ-7K4Q',
    failOnCancel: false,
  });
});

test('shares a file with its MIME type without failing on cancel', async () => {
  await shareSheet.shareFile({uri: 'file:///a.csv', fileName: 'a.csv', mimeType: 'text/csv'});

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
