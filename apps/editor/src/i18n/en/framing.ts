export const framing = {
  title: 'Crop & rotate',
  box: 'Crop box',
  ratio: 'Shape',
  free: 'Free',
  left: 'Rotate left',
  right: 'Rotate right',
  reset: 'Reset',
  move: 'Move the crop',
  centre: 'Centre the crop',
  width: { name: 'Width', less: 'Narrower', more: 'Wider' },
  height: { name: 'Height', less: 'Shorter', more: 'Taller' },
  pixels: '{{value}} px',
} as const;
