export const tools = {
  timestamp: { name: 'Timestamp', hint: 'Date and time on a photo or video' },
  watermark: { name: 'Watermark', hint: 'Your logo or name, once or all over' },
  video: { name: 'Video Edit', hint: 'Trim, crop, speed and sound' },
  gif: { name: 'GIF Edit', hint: 'Trim, crop and turn an animation' },
  image: { name: 'Image Edit', hint: 'Filter, crop, blur and mark up' },
  slideshow: { name: 'Slideshow', hint: 'Photos and music as one video' },
} as const;
