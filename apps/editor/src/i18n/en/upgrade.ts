export const upgrade = {
  title: 'Upgrade',
  name: 'Video Stamp Pro',
  benefits: {
    resolution: 'Export at 1080p and original resolution',
    mark: 'No app mark on your exports',
    templates: 'Unlimited templates',
  },
} as const;
