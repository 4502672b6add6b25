import NetInfo from '@react-native-community/netinfo';
import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import axios from 'axios';

import { KitProvider } from '@/components';
import { useSessionStage } from '@/data';

import { DataProvider } from '../components/DataProvider';
import { LocationPickerScreen } from './LocationPickerScreen';
import { ServerAddressScreen } from './ServerAddressScreen';
import { SignInScreen } from './SignInScreen';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@/navigation/actions');
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: jest.fn(),
  usePreventRemove: jest.fn(),
}));

const user = {
  id: 'u',
  role: 'associate',
  displayName: 'Associate',
  email: 'associate@store.test',
};
const ANSWERS = {
  '/health': { service: 'dispensary-inventory', time: '2027-01-06T12:00:00Z' },
  '/sessions': { token: 'token', user },
  '/me': {
    user,
    organization: { name: 'Chain' },
    locations: [{ id: 'l', name: 'Main', licenseNumber: 'LIC-1' }],
  },
};

axios.defaults.adapter = async ({ baseURL, url }) => {
  if (baseURL !== 'https://store.test/api') throw new Error('Network Error');
  return { status: 200, data: JSON.stringify(ANSWERS[url]) };
};

function Screens() {
  if (useSessionStage() !== 'signedOut') return <LocationPickerScreen />;
  return (
    <>
      <SignInScreen />
      <ServerAddressScreen />
    </>
  );
}

configure({ defaultIncludeHiddenElements: true, asyncUtilTimeout: 30_000 });

const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const press = name => fireEvent.press(screen.getByRole('button', { name }));

test('a phone takes a server address that answers, then signs in there', async () => {
  render(
    <DataProvider>
      <KitProvider>
        <Screens />
      </KitProvider>
    </DataProvider>,
  );

  await type('Server address', 'typo.test');
  press('Connect');
  await screen.findByText(
    'No Dispensary Inventory server answers at https://typo.test',
  );

  await type('Server address', 'store.test');
  press('Connect');
  await type('Email', user.email);
  await type('Password', 'test-password');
  press('Sign in');
  expect(await screen.findByText('Main')).toBeOnTheScreen();

  // Left on, NetInfo's own reachability test contacts an outside host.
  const [[settings]] = NetInfo.configure.mock.calls;
  expect(settings.reachabilityShouldRun()).toBe(false);
});
