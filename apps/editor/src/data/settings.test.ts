import { DEFAULT_STYLE } from '@video-stamp/model';
import { settings } from './settings';

const defaults = {
  defaultFormat: DEFAULT_STYLE.format,
  defaultZone: 'recorded',
  language: 'device',
  removeExportedOriginals: false,
};

test('settings start at their defaults, keep each patch, and ignore what is not on offer', async () => {
  expect(await settings.load()).toEqual(defaults);

  const chosen = {
    defaultFormat: 'dd/MM/yyyy HH:mm',
    defaultZone: 'gmt',
    language: 'ja',
    removeExportedOriginals: true,
  };
  await Promise.all(Object.entries(chosen).map(([name, value]) => settings.save({ [name]: value })));
  expect(await settings.load()).toEqual(chosen);

  await settings.save({ defaultFormat: 'unheard of', language: 'tlh', removeExportedOriginals: false });
  expect(await settings.load()).toEqual({ ...defaults, defaultZone: 'gmt' });
});
