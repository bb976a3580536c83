import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';
import { engine } from '../src/platform/engine';
import { files } from '../src/platform/files';
import { App } from '../src/shell/App';
import { disk } from './doubles/disk';
import { phone } from './doubles/phone';
import { players } from './doubles/players';
import { beFree } from './doubles/user';
import { goBack, layOut, tap } from './gestures';

jest.mock('../src/platform/engine', () => ({ engine: require('./doubles/engine').engine, EngineHost: () => null }));

const file = (name, type = 'image') => ({ name, type, contents: name });
const [PHOTO, OTHER, GIF, CLIP] = [file('a.jpg'), file('b.jpg'), file('c.gif'), file('d.mp4', 'video')];
const SONG = file('e.mp3', 'audio');

const FACTS = {
  [GIF.name]: { kind: 'gif', codec: 'gif', delaysMs: [100, 100, 100], durationMs: 300 },
  [CLIP.name]: { kind: 'video', codec: 'avc', durationMs: 10_000, frameRate: 30, audio: { codec: 'aac', channels: 2 } },
};

const { inspect } = engine;

beforeEach(() => {
  engine.inspect = async ({ name }) => ({ ...(await inspect()), ...FACTS[name] });
  engine.render.mockImplementation(async ({ output }) => {
    await files.write(output.uri, 'the copy', 'utf8');
    return { outputUri: output.uri, bytes: 8, notices: [] };
  });
});

async function open(tool, ...choice) {
  phone.choice = choice;
  render(<App />);
  await tap(tool);
  await screen.findByRole('button', { name: 'Undo' });
  await layOut();
}

async function visitEveryTab() {
  const names = screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);
  expect(names.length).toBeGreaterThan(1);
  for (const name of names) {
    await tap(name, 'tab');
    await layOut();
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
}

async function exportIt() {
  await tap('Export');
  await screen.findByText(/, about /);
  await layOut();
  await tap('Export');
}

test.each([
  ['Timestamp', 'jpg', [PHOTO]],
  ['Timestamp', 'mp4', [CLIP]],
  ['Video Edit', 'mp4', [CLIP]],
  ['GIF Edit', 'gif', [GIF]],
  ['Image Edit', 'jpg', [PHOTO]],
  ['Slideshow', 'mp4', [PHOTO, OTHER]],
])('%s shows every panel, and saves and shares a .%s file', async (tool, extension, choice) => {
  await open(tool, ...choice);
  await visitEveryTab();
  await exportIt();
  await screen.findByText('Saved to your gallery');
  expect(phone.gallery).toEqual([{ name: expect.stringMatching(`\\.${extension}$`), contents: 'the copy' }]);
  await tap('Share');
  expect(disk.read(shareAsync.mock.calls[0][0])).toBe('the copy');
});

test('a watermark is saved as a template, which opens in the designer', async () => {
  await open('Watermark', PHOTO);
  await tap('Text');
  fireEvent.changeText(await screen.findByLabelText('Your text'), "Bob's; roof");
  await tap('Done');
  await visitEveryTab();
  await tap('Mark', 'tab');
  await tap('Save as template');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Roofs');
  await tap('Save');
  await screen.findByText('Saved as “Roofs”');
  await goBack();

  await tap('Templates', 'tab');
  await tap('More for Roofs');
  await goBack();
  await tap('Edit Roofs');
  await screen.findByRole('tab', { name: 'Layers' });
  await layOut();
  await visitEveryTab();
});

test('a batch asks about a missing time, and shares its copies with the report', async () => {
  FACTS['timeless.jpg'] = { capture: null };
  await open('Timestamp', PHOTO, CLIP, file('timeless.jpg'));
  await tap('Export');
  await tap('Leave it out');
  await screen.findByText(/, about /);
  await tap('Export');
  await screen.findByText(/2 files exported/);
  await waitFor(() => expect(phone.gallery).toHaveLength(2));
  await tap('Share all');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const shared = Share.open.mock.calls[0][0].urls.map(disk.read);
  expect(shared).toEqual(['the copy', 'the copy', expect.stringContaining('timeless.jpg')]);
});

test('an exported clip plays from Projects, and going back releases its player', async () => {
  await open('Video Edit', CLIP);
  await exportIt();
  await screen.findByText('Saved to your gallery');
  await tap('Done');
  await tap('Projects', 'tab');
  const [newest] = await screen.findAllByRole('button', { name: /View the export of d/ });
  await act(async () => fireEvent.press(newest));
  await waitFor(() => expect([...players.video]).toMatchObject([{ playing: true }]));
  await goBack();
  expect(players.video.size).toBe(0);
});

test("music ignores the silent switch, and a player's error outlasts its next status", async () => {
  await open('Slideshow', PHOTO, OTHER);
  await tap('Music', 'tab');
  phone.choice = [SONG];
  await tap('Choose music');
  await waitFor(() => expect(players.audio.size).toBe(1));
  const [player] = players.audio;
  await tap('Play');
  expect(player.playing).toBe(true);
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  await tap('Pause');
  expect(player.playing).toBe(false);

  for (const error of ['Source error', null]) act(() => player.emit('playbackStatusUpdate', { duration: 0, error }));
  expect(screen.getByText(/can't be played in the preview/)).toBeVisible();
});

test('going back closes a sheet of Settings, and leaves Upgrade and Import', async () => {
  await beFree();
  render(<App />);
  await tap('Settings', 'tab');
  await tap(/^Default time zone/);
  expect(screen.getByRole('radio', { name: /GMT/ })).toBeVisible();
  await goBack();
  expect(screen.queryByRole('radio', { name: /GMT/ })).toBeNull();

  await tap(/Free plan|Upgrade/);
  await screen.findByRole('button', { name: 'Purchase' });
  await goBack();
  await tap('Home', 'tab');
  await tap('Timestamp');
  await screen.findByRole('button', { name: 'Choose from Files' });
  await goBack();
  expect(screen.getByRole('button', { name: 'Slideshow' })).toBeVisible();
});
