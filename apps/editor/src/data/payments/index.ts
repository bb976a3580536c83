import { Platform } from 'react-native';
import { backendAddress } from './backendAddress';
import { httpPayments } from './httpPayments';
import type { PaymentService } from './PaymentService';

export const payments: PaymentService = httpPayments(() =>
  backendAddress(process.env.EXPO_PUBLIC_PAYMENTS_URL, Platform.OS === 'web' ? globalThis.location.origin : undefined),
);
