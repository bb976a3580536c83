export const gif = {
  trim: 'Trim',
  start: 'First frame',
  end: 'Last frame',
  kept_one: '{{count}} frame of {{total}} · {{seconds}} s',
  kept_other: '{{count}} frames of {{total}} · {{seconds}} s',
  keepAll: 'Keep all',
  position: 'Frame {{number}} of {{total}}',
} as const;
