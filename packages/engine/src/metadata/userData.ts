import { messagesIn } from '../h264/units';
import { hexOf } from './bytes';

const USER_DATA = 5;
const UUID_BYTES = 16;
/** x264 and Apple's encoder, which note only their own settings. */
const ENCODERS = ['dc45e9bde6d948b7962cd820d923eeef', '47564adc5c4c433f94efc5113cd143a8'];

/** What an H.264 packet holds in a layout of its writer's own. Each starts with a UUID. */
export const userDataIn = (packet: Uint8Array, lengthSize: number): Uint8Array[] => [
  ...messagesIn(packet, lengthSize, USER_DATA),
];

/** Camcorders and other cameras can write their position there, so any writer that we do not know counts. */
export const mayHoldLocation = (packet: Uint8Array, lengthSize: number): boolean =>
  userDataIn(packet, lengthSize).some((data) => !ENCODERS.includes(hexOf(data.subarray(0, UUID_BYTES)).join('')));
