export const templates = {
  empty: { title: 'No templates yet', text: 'Saved watermark designs are kept here.' },
} as const;
