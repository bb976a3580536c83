import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { PaymentFailure } from '../src/data/payments/PaymentService';
import { priceText } from '../src/features/upgrade/priceText';
import { UpgradeScreen } from '../src/features/upgrade/UpgradeScreen';
import '../src/i18n';
import { entitlementStore } from '../src/stores/entitlement';
import { payments, RECEIPT } from './doubles/payments';
import { keychain } from './doubles/secureStore';

jest.mock('../src/data/payments', () => require('./doubles/payments'));

const tap = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = (name, text) => fireEvent.changeText(screen.getByLabelText(name), text);

async function open() {
  payments.owners.clear();
  keychain.clear();
  await entitlementStore.load();
  render(<UpgradeScreen />, { wrapper: NavigationContainer });
  await act(async () => {});
}

test('a decline shows its message, and a purchase its receipt', async () => {
  await open();
  expect(screen.getByText('$9.99')).toBeVisible();
  await tap('Fill in a test card');
  fireEvent.changeText(screen.getByDisplayValue('4242 4242 4242 4242'), '4000 0000 0000 9995');
  await tap('Purchase');
  expect(screen.getByText('Your card has insufficient funds. Try another card.')).toBeVisible();

  await tap('Fill in a test card');
  await tap('Purchase');
  await tap('Copy code');
  expect(setStringAsync).toHaveBeenCalledWith(RECEIPT.restoreCode);
});

test('a number that is not a test card is not sent', async () => {
  await open();
  await tap('Fill in a test card');
  type('Card number', '4111 1111 1111 1111');
  await tap('Purchase');
  expect(screen.getByText('This is not a test card, so it will not be sent')).toBeVisible();
  expect(payments.purchase).not.toHaveBeenCalled();
});

test('Restore asks after the device, then takes a code', async () => {
  await open();
  await tap('Restore');
  expect(screen.getByText(/No purchase was found for this device/)).toBeVisible();
  type('Restore code', 'WRONG');
  await tap('Use code');
  expect(screen.getByText('No purchase has this code')).toBeVisible();
  type('Restore code', RECEIPT.restoreCode);
  await tap('Use code');
  expect(screen.getByText('You have Pro')).toBeVisible();
});

test('a build without a backend says so at once', async () => {
  payments.product.mockRejectedValueOnce(new PaymentFailure('no-backend'));
  await open();
  expect(screen.getByText(/has no payment server/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
});

test('a currency without cents is not divided', () => {
  expect(priceText({ amount: 1500, currency: 'JPY' }, 'en')).toBe('¥1,500');
});
