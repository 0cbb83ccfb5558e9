import { Linking } from 'react-native';
import { links } from '../../adapters/links';

test('a scheme that iOS refuses to query cannot be opened', async () => {
  jest
    .mocked(Linking.canOpenURL)
    .mockRejectedValueOnce(
      new Error('Add qqmap to LSApplicationQueriesSchemes'),
    );

  expect(await links.canOpenUrl('qqmap://map')).toBe(false);
});

test('a URL that no app handles rejects', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('No Activity found'));

  await expect(links.openUrl('tel:02012345678')).rejects.toThrow(
    'No Activity found',
  );
});
