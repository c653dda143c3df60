import { Linking } from 'react-native';
import { createSystemLinkSource } from './systemLinkSource';

const url = 'tallycrate://app/orders/1';

test('returns the URL that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

  expect(await createSystemLinkSource().getInitialUrl()).toBe(url);
});

test('reports a URL that is opened while the app runs', () => {
  const listener = jest.fn();
  createSystemLinkSource().subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });

  expect(listener).toHaveBeenCalledWith(url);
});
