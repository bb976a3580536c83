import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getResolvedSharedPayloadsAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { SCRATCH_FOLDER } from '../src/data/paths';
import { toUri } from '../src/platform/appFolder';
import { engine } from '../src/platform/engine';
import { files } from '../src/platform/files';
import { App } from '../src/shell/App';
import { disk } from './doubles/disk';
import { phone } from './doubles/phone';

jest.mock('../src/platform/engine', () => ({ engine: require('./doubles/engine').engine, EngineHost: () => null }));

const photo = (name, contents = 'the original') => ({ name, contents, type: 'image' });

async function shareWhileOpen(...items) {
  render(<App />);
  await screen.findByRole('button', { name: 'Timestamp' });
  phone.shared = items;
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  // Twice, as a phone gives both a link and a change of state.
  await act(async () => [...listeners, ...listeners].forEach(([, listener]) => listener('active')));
}

test("a share that opens the app is imported with its name, and without its copy's time", async () => {
  const inspect = jest.spyOn(engine, 'inspect');
  phone.shared = [photo('Tor 100% süd.HEIC')];
  render(<App />);

  await screen.findByText('What goes on this file?');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Timestamp' }).at(-1)));

  await screen.findByRole('button', { name: 'Export' });
  const [source] = inspect.mock.calls[0];
  expect(source).toEqual({ uri: expect.any(String), name: 'Tor 100% süd.HEIC' });
  expect(disk.read(toUri(source.uri))).toBe('the original');
  expect([phone.shared, phone.asked]).toEqual([[], []]);
});

test('a share is taken once, also past a file that cannot be copied, and Cancel leaves no copy', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await shareWhileOpen(photo('a.jpg'), photo('gone.jpg', null), photo('a.jpg'));

  await screen.findByText('What goes on these 3 files?');
  expect(await files.list(SCRATCH_FOLDER)).toHaveLength(2);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await waitFor(async () => expect(await files.list(SCRATCH_FOLDER)).toEqual([]));
});

test('a shared link is not fetched', async () => {
  await shareWhileOpen({ type: 'url', name: 'https://example.test/a.jpg' });

  expect(await screen.findByText('No files arrived')).toBeVisible();
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  expect(phone.shared).toEqual([]);
});
