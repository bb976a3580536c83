import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../src/shell/App';
import { phone } from './doubles/phone';
import { beFree } from './doubles/user';
import { tap } from './gestures';

jest.mock('../src/platform/engine', () => ({ engine: require('./doubles/engine').engine, EngineHost: () => null }));

beforeEach(beFree);

// A browser has no photo permission to deny. The other checks are in e2e/screens/acceptance.
test('11. Permission denied', async () => {
  phone.answers.read = 'denied';
  render(<App />);
  await tap('Timestamp');

  expect(await screen.findByText(/allow access to photos in Settings/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose from Files' })).toBeEnabled();
  expect(Linking.openSettings).not.toHaveBeenCalled();
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
