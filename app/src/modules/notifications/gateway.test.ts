import notifee, { AuthorizationStatus } from '@notifee/react-native';

import { notificationGateway } from './gateway';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

test.each([
  ['AUTHORIZED', 'local'],
  ['PROVISIONAL', 'local'],
  ['DENIED', null],
])('registering when %s gives the token %s', async (status, token) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await notificationGateway.register()).toBe(token);
});

test('a notification goes to a channel that exists, and replaces one of the same title', async () => {
  await notificationGateway.show('Approvals waiting', 'Mint Gummies');
  const [[channel]] = notifee.createChannel.mock.calls;
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [
      {
        id: 'Approvals waiting',
        title: 'Approvals waiting',
        body: 'Mint Gummies',
        android: { channelId: channel.id },
      },
    ],
  ]);
});
