import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { engine } from '../src/platform/engine';
import { App } from '../src/shell/App';
import { phone } from './doubles/phone';
import { goBack, tap } from './gestures';

jest.mock('../src/platform/engine', () => ({ engine: require('./doubles/engine').engine, EngineHost: () => null }));

test("a design's layers are reordered without a drag, and going back asks before they are lost", async () => {
  render(<App />);
  await tap('Templates', 'tab');
  await tap('Design a template');
  await tap('Starters', 'tab');
  await tap('Sale');
  await tap('Layers', 'tab');
  const listed = () => screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
  expect(listed()).toEqual(['THIS WEEK ONLY', 'SALE']);
  await tap('Bring forward');
  expect(listed()).toEqual(['SALE', 'THIS WEEK ONLY']);

  await goBack();
  expect(screen.getByText('Leave without saving?')).toBeVisible();
  await goBack();
  expect(screen.queryByText('Leave without saving?')).toBeNull();
  expect(listed()).toHaveLength(2);
  await goBack();
  await tap('Leave');
  expect(await screen.findByRole('button', { name: 'Design a template' })).toBeVisible();
});

test('going back closes a sheet alone, and stops an export only after asking', async () => {
  phone.choice = [{ name: 'IMG_0042.HEIC', contents: 'the original', type: 'image' }];
  engine.render.mockImplementation(
    (_job, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('abort')))),
  );
  render(<App />);
  await tap('Watermark');
  await tap('Text');
  expect(await screen.findByLabelText('Your text')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Your text'), 'Site 4');
  await goBack();
  expect(screen.queryByLabelText('Your text')).toBeNull();

  await tap('Export');
  await screen.findByText(/, about /);
  await tap('Export');
  await waitFor(() => expect(engine.render).toHaveBeenCalled());
  const [job, { signal }] = engine.render.mock.calls[0];
  expect(JSON.stringify(job.edit)).toContain('Site 4');
  await goBack();
  await tap('Keep exporting');
  expect(signal.aborted).toBe(false);
  await goBack();
  await tap('Stop and leave');
  expect(signal.aborted).toBe(true);
  expect(await screen.findByRole('button', { name: 'Undo' })).toBeVisible();
  expect(phone.gallery).toEqual([]);
});
