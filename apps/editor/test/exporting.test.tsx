import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ProblemError, stampClock } from '@video-stamp/model';
import { setStringAsync } from 'expo-clipboard';
import { toUri } from '../src/platform/appFolder';
import { engine } from '../src/platform/engine';
import { hostFiles } from '../src/platform/hostFiles';
import { App } from '../src/shell/App';
import { disk } from './doubles/disk';
import { phone } from './doubles/phone';
import { beFree } from './doubles/user';
import { tap } from './gestures';

jest.mock('../src/platform/engine', () => ({ engine: require('./doubles/engine').engine, EngineHost: () => null }));

const mockAwake = new Set();
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () => require('react').useEffect(() => (mockAwake.add('lock'), () => void mockAwake.clear()), []),
}));

beforeEach(beFree);

async function typeCustomTime(day, time) {
  await tap('Custom', 'radio');
  await tap('Date');
  const calendar = DateTimePickerAndroid.open.mock.lastCall?.[0] ?? screen.UNSAFE_getByType(DateTimePicker).props;
  act(() => calendar.onValueChange({}, new Date(`${day}T09:00`)));
  const closeCalendar = screen.queryByRole('button', { name: 'Done' });
  if (closeCalendar) fireEvent.press(closeCalendar);
  fireEvent.changeText(screen.getByPlaceholderText('hh:mm:ss'), time);
}

test('a typed time reaches the engine, and its output the gallery', async () => {
  phone.choice = [{ name: 'IMG_0042.HEIC', contents: 'the original', type: 'image' }];
  engine.render.mockImplementation(async ({ output }) => {
    await hostFiles.create(output.uri);
    await hostFiles.append(output.uri, btoa('the stamped copy'));
    return { outputUri: output.uri, bytes: 16, notices: [] };
  });
  render(<App />);
  await tap('Timestamp');

  await tap('GMT', 'radio');
  await typeCustomTime('2024-03-05', '14:07:00');
  await tap('Position', 'tab');
  await tap('Top left', 'radio');
  await tap('Export');
  await screen.findByText(/, about /);
  await tap('Export');
  expect(await screen.findByText('Saved to your gallery')).toBeVisible();

  expect(engine.render).toHaveBeenCalledTimes(1);
  const [{ sources, edit, output }] = engine.render.mock.calls[0];
  expect(disk.read(toUri(sources[0].uri))).toBe('the original');
  expect(output.format).toBe('jpg');
  expect(edit.overlays).toMatchObject([
    { anchor: 0, style: { source: 'custom', customEpochMs: Date.UTC(2024, 2, 5, 14, 7), zone: 'gmt' } },
  ]);
  expect(stampClock(edit.overlays[0].style, null, () => 60).textAt(0)).toBe('2024-03-05 14:07:00 GMT');
  expect(phone.asked).toEqual(['read', 'write']);
  expect(phone.gallery).toEqual([{ name: 'IMG_0042-stamped.jpg', contents: 'the stamped copy' }]);
});

test("a device's self-test is shown and given to the export, which asks before it lowers the resolution", async () => {
  phone.choice = [{ name: 'IMG_0042.HEIC', contents: 'the original', type: 'image' }];
  let fail;
  engine.render.mockImplementation(() => new Promise((_, reject) => (fail = reject)));
  const tooLarge = () => act(async () => fail(new ProblemError('needs-lower-resolution', { width: 640, height: 480 })));
  render(<App />);
  await tap(/Settings/, 'tab');
  await tap(/^Self-test/);
  expect(await screen.findByText(/faults that the app works around/)).toBeVisible();
  await tap('Copy report');
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^Video Stamp [^]*encoder: FAILED/));
  await tap('Done');

  await tap(/Home/, 'tab');
  await tap('Timestamp');
  await tap('Export');
  await screen.findByText(/, about /);
  await tap('Export');
  await waitFor(() => expect(engine.render).toHaveBeenCalled());
  expect(mockAwake.size).toBe(1);
  await tooLarge();
  expect(mockAwake.size).toBe(0);
  await tap('Export smaller');
  await waitFor(() => expect(engine.render).toHaveBeenCalledTimes(2));
  expect(engine.render.mock.calls.map(([job]) => [job.paths.encoder, job.allowLowerResolution])).toEqual([
    ['aligned', false],
    ['aligned', true],
  ]);
});
