import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { projects } from '../src/data/projects';
import { engine } from '../src/platform/engine';
import { App } from '../src/shell/App';
import { phone } from './doubles/phone';
import { tap } from './gestures';

jest.mock('../src/platform/engine', () => ({ engine: require('./doubles/engine').engine, EngineHost: () => null }));

async function openEditor() {
  phone.choice = [{ name: 'IMG_0042.HEIC', contents: 'the original', type: 'image' }];
  render(<App />);
  await tap('Timestamp');
  await screen.findByRole('button', { name: 'Undo' });
}

test('a file with no time asks for one, and Export waits', async () => {
  const info = await engine.inspect();
  jest.spyOn(engine, 'inspect').mockResolvedValueOnce({ ...info, capture: null });
  await openEditor();
  expect(screen.getByText(/Enter the time yourself/)).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'File time' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  await tap('Now', 'radio');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled());
});

test('a screen reader moves a slider', async () => {
  await openEditor();
  await tap('Font', 'tab');
  const size = () => screen.getByRole('adjustable', { name: 'Size' });
  await act(async () => fireEvent(size(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }));
  await waitFor(() => expect(size()).toHaveAccessibilityValue({ now: 46 }));
});

test('a failed save is shown, holds Export back, and asks before the edit is left', async () => {
  await openEditor();
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const saveEdit = jest.spyOn(projects, 'saveEdit').mockRejectedValue(new Error('disk full'));
  await tap('GMT', 'radio');
  expect(await screen.findByText('Your last change is not saved yet.')).toBeVisible();
  await tap('Export');
  await tap('Back');
  expect(await screen.findByText('Leave without saving?')).toBeVisible();
  expect(screen.queryByText(/, about /)).toBeNull();
  await tap('Cancel');

  saveEdit.mockRestore();
  warn.mockRestore();
  await tap('Retry');
  await waitFor(() => expect(screen.queryByText('Your last change is not saved yet.')).not.toBeOnTheScreen());
});
