import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { LokiMemoryAdapter } from 'lokijs';
import { bridge, columnsIn } from '../../test/doubles/sqlite';
import stored from '../../test/fixtures/database-v1.json';
import firstSchema from '../../test/fixtures/schema-v1.json';
import storedTemplates from '../../test/fixtures/templates-v1.json';

const rowsOfVersion1 = Object.entries({ ...stored, ...storedTemplates });
const browserDisk = new LokiMemoryAdapter();

const STORES = {
  "a browser's": () => {
    const { store } = require('../platform/store.web');
    return {
      ...store,
      claim: async () => {},
      open: (options) => store.open({ ...options, _testLokiAdapter: browserDisk }),
    };
  },
  "a phone's": () => {
    require('react-native').NativeModules.WMDatabaseBridge = bridge;
    return jest.requireActual('../platform/store').store;
  },
};

/** Starts the data layer anew over what earlier starts saved. */
function startOn(makeStore) {
  jest.resetModules();
  require('@nozbe/watermelondb/utils/common/logger').default.silence();
  jest.doMock('../platform/store', () => ({ store: makeStore() }));
  return { ...require('./database'), ...require('./settings') };
}

test.each(Object.keys(STORES))('%s database of version 1 keeps every row, and gains every column', async (name) => {
  const start = () => startOn(STORES[name]);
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

test.each([1, 2])('SQLite migrated from version %i has the tables of a new install', async (version) => {
  startOn(STORES["a phone's"]);
  const { store } = require('../platform/store');
  const { schema, migrations } = require('./schema');
  const open = (dbName, options) => store.open({ dbName, ...options }).initializingPromise;
  const dbName = `from-${version}`;
  await open(dbName, { schema: appSchema({ version: 1, tables: firstSchema.tables.map(tableSchema) }) });
  if (version === 2) {
    const sortedMigrations = migrations.sortedMigrations.slice(0, 1);
    await open(dbName, {
      schema: { ...schema, version },
      migrations: { ...migrations, sortedMigrations, maxVersion: 2 },
    });
  }
  expect(columnsIn(dbName)).not.toContain('projects.batch_size');

  await open(dbName, { schema, migrations });
  await open('new', { schema, migrations });
  expect(columnsIn(dbName)).toEqual(columnsIn('new'));
});
