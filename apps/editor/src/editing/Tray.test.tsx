import { act, render, screen } from '@testing-library/react-native';
import Clock from 'lucide-react-native/icons/clock';
import { DeviceEventEmitter, Platform, Text } from 'react-native';
import '../i18n';
import { Tray } from './Tray';

const keyboard = (event) =>
  act(() => DeviceEventEmitter.emit(`keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${event}`, {}));

test('the row of tools makes way for the keyboard, and the panel stays', () => {
  const tool = { id: 'time', label: 'Time', icon: Clock, panel: <Text>Fields</Text> };
  render(<Tray place={{ beside: false, height: 286 }} cover={null} folded={false} tools={[tool]} tool={tool} />);
  keyboard('Show');
  expect(screen.queryByRole('tab')).toBeNull();
  expect(screen.getByText('Fields')).toBeTruthy();
  keyboard('Hide');
  expect(screen.getByRole('tab', { name: 'Time' })).toBeTruthy();
});
