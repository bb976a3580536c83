import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { LokiMemoryAdapter } from 'lokijs';
import stored from '../../test/fixtures/database-v1.json';
import firstSchema from '../../test/fixtures/schema-v1.json';
import storedTemplates from '../../test/fixtures/templates-v1.json';

const rowsOfVersion1 = Object.entries({ ...stored, ...storedTemplates });
const browserDisk = new LokiMemoryAdapter();

/** Starts the data layer anew over what earlier starts saved. */
function start() {
  jest.resetModules();
  require('@nozbe/watermelondb/utils/common/logger').default.silence();
  const { store } = require('../platform/store');
  const { open } = store;
  store.open = (options) => open({ ...options, _testLokiAdapter: browserDisk });
  return { ...require('./database'), ...require('./settings') };
}

test('a database of version 1 keeps every row, gains the new settings, and saves them', async () => {
  const schema = appSchema({ version: 1, tables: firstSchema.tables.map(tableSchema) });
  jest.doMock('./schema', () => ({ schema }));
  const first = start();
  await first.write(async () => {
    for (const [name, rows] of rowsOfVersion1) {
      for (const { id, ...columns } of rows) await first.table(name).insert(id, columns);
    }
  });
  jest.dontMock('./schema');

  const { table, settings } = start();
  for (const [name, rows] of rowsOfVersion1) {
    for (const row of rows) expect((await table(name).find(row.id)).columns).toMatchObject(row);
  }
  expect(await table('batch_items').all()).toEqual([]);
  const kept = { defaultFormat: 'dd/MM/yyyy HH:mm', defaultZone: 'gmt' };
  expect(await settings.load()).toEqual({ ...kept, language: 'device', removeExportedOriginals: false });

  await settings.save({ language: 'fr', removeExportedOriginals: true });
  expect(await start().settings.load()).toEqual({ ...kept, language: 'fr', removeExportedOriginals: true });
});
