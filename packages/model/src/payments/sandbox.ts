import { DECLINES } from './declines';

export type SandboxCard = { number: string; approves: true } | { number: string; approves: false; message: string };

/** The only numbers that the sandbox takes, and that the app sends to it. */
export const SANDBOX_CARDS: readonly SandboxCard[] = [
  { number: '4242424242424242', approves: true },
  { number: '5555555555554444', approves: true },
  { number: '378282246310005', approves: true },
  { number: '4000000000000002', approves: false, message: DECLINES['card-declined'] },
  { number: '4000000000009995', approves: false, message: DECLINES['insufficient-funds'] },
];

export const sandboxCard = (number: string): SandboxCard | undefined =>
  SANDBOX_CARDS.find((card) => card.number === number);
