export const home = {
  now: 'The time is {{time}}',
  tools: 'Tools',
  recent: 'Recent',
  seeAll: 'See all',
  promise: 'Works offline. Your originals are never changed.',
} as const;
