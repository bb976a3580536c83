/** The reasons for a decline that the app can give in every language. Purchases are stored with these words. */
export const DECLINES = {
  'card-declined': 'Your card was declined.',
  'insufficient-funds': 'Your card has insufficient funds.',
  'card-expired': 'Your card has expired.',
  'not-a-test-card': 'This sandbox takes only its test cards. No money was taken.',
} as const;

export type DeclineCode = keyof typeof DECLINES;

/** A reason that has no code is shown in the backend's own words. */
export type Decline = { status: 'declined'; code?: DeclineCode; message: string };

export const DECLINE_CODES = Object.keys(DECLINES) as DeclineCode[];

export const declineFor = (message: string): Decline => ({
  status: 'declined',
  code: DECLINE_CODES.find((code) => DECLINES[code] === message),
  message,
});
