import { render, screen } from '@testing-library/react-native';
import { observer } from 'mobx-react-lite';
import { Text } from 'react-native';
import { useLocation } from './useLocation';

jest.mock('../../platform/engine', () => ({
  engine: { inspect: ({ uri }) => Promise.resolve({ location: { latitude: uri === 'a.jpg' ? 48 : 0, longitude: 2 } }) },
}));

const Place = observer(({ source }) => <Text>{useLocation(source, true)?.latitude}</Text>);

test('a project that stored only that its file has a location reads it from the file', async () => {
  render(<Place source={{ uri: 'a.jpg', name: 'a.jpg', info: { hasLocation: true } }} />);
  expect(await screen.findByText('48')).toBeTruthy();
});
