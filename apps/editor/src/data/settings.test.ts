import { DEFAULT_STYLE } from '@video-stamp/model';
import { settings } from './settings';

test('settings start at their defaults, keep each patch, and ignore what is not on offer', async () => {
  expect(await settings.load()).toEqual({ defaultFormat: DEFAULT_STYLE.format, defaultZone: 'recorded' });

  await Promise.all([settings.save({ defaultZone: 'gmt' }), settings.save({ defaultFormat: 'dd/MM/yyyy HH:mm' })]);
  expect(await settings.load()).toEqual({ defaultFormat: 'dd/MM/yyyy HH:mm', defaultZone: 'gmt' });

  await settings.save({ defaultFormat: 'unheard of' });
  expect(await settings.load()).toEqual({ defaultFormat: DEFAULT_STYLE.format, defaultZone: 'gmt' });
});
