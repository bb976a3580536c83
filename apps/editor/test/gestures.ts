import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';

export async function tap(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(control));
}

/** Android's back button, which an open modal takes for itself. An iPhone has only the buttons on screen. */
export async function goBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (modal) await act(async () => modal.props.onRequestClose());
  else if (Platform.OS === 'ios') await tap('Back');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Nothing has a size under Jest, and a stage draws only once it has one. */
export async function layOut() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 400 } }, persist() {} };
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () => views.forEach(({ props }) => props.onLayout(event)));
}
