export const tools = {
  timestamp: { name: 'Timestamp', hint: 'Date and time on a photo or video' },
} as const;
