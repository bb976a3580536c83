import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/shell/App';

jest.mock('../src/platform/engine', () => ({ engine: require('./doubles/engine').engine, EngineHost: () => null }));

async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test("a starter's layers are listed, and can be reordered without a drag", async () => {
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
});
