export const tools = {
  timestamp: { name: 'Timestamp', hint: 'Date and time on a photo or video' },
  watermark: { name: 'Watermark', hint: 'Your logo or name, once or all over' },
} as const;
