import Database from 'libsql';

const databases = new Map();
const connections = new Map();

function open(name) {
  if (!databases.has(name)) databases.set(name, new Database(':memory:'));
  return databases.get(name);
}

const versionOf = (name) => open(name).prepare('pragma user_version').all()[0].user_version;
const bound = (values) => values.map((value) => (typeof value === 'boolean' ? Number(value) : value));
const rows = (tag, sql, values) => connections.get(tag).database.prepare(sql).all(bound(values));

function connect(tag, name, sql = '', version = versionOf(name)) {
  const database = open(name);
  // Android's driver cuts a script at every semicolon.
  for (const statement of sql.split(';').filter((text) => text.trim())) database.exec(statement);
  database.exec(`pragma user_version = ${version}`);
  connections.set(tag, { database, sent: new Set() });
}

/** A row is sent once. After that its id stands for it. */
function once(tag, table, row) {
  const { sent } = connections.get(tag);
  if (sent.has(`${table}/${row.id}`)) return row.id;
  sent.add(`${table}/${row.id}`);
  return row;
}

const calls = {
  find(tag, table, id) {
    const [row] = rows(tag, `select * from \`${table}\` where id == ? limit 1`, [id]);
    return row ? once(tag, table, row) : null;
  },
  query: (tag, table, sql, values) => rows(tag, sql, values).map((row) => once(tag, table, row)),
  count: (tag, sql, values) => rows(tag, sql, values)[0].count,
  getLocal: (tag, key) => rows(tag, 'select value from local_storage where key = ?', [key])[0]?.value ?? null,
  batch(tag, operations) {
    const { database, sent } = connections.get(tag);
    database.transaction(() => {
      for (const [, , sql, runs] of operations) for (const values of runs) database.prepare(sql).run(bound(values));
    })();
    for (const [caching, table, , runs] of operations)
      if (caching) for (const [id] of runs) sent[caching === 1 ? 'add' : 'delete'](`${table}/${id}`);
  },
};

const setUps = new Map();

function finishSetUp(tag, ...how) {
  connect(tag, ...how);
  setUps.get(tag).finish();
}

/** WatermelonDB's native module, over a real SQLite. As there, calls wait until the schema is set up. */
export const bridge = {
  async initialize(tag, name, version) {
    const setUp = {};
    setUp.done = new Promise((resolve) => (setUp.finish = resolve));
    setUps.set(tag, setUp);
    const databaseVersion = versionOf(name);
    if (databaseVersion === 0) return { code: 'schema_needed' };
    if (databaseVersion !== version) return { code: 'migrations_needed', databaseVersion };
    finishSetUp(tag, name);
    return { code: 'ok' };
  },
  setUpWithSchema: async (tag, name, sql, version) => finishSetUp(tag, name, sql, version),
  setUpWithMigrations: async (tag, name, sql, _from, to) => finishSetUp(tag, name, sql, to),
  ...Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [
      name,
      (tag, ...rest) => setUps.get(tag).done.then(() => call(tag, ...rest)),
    ]),
  ),
};

/** Every column as `table.column`, and every index. */
export const columnsIn = (name) =>
  open(name)
    .prepare(
      `select m.name || '.' || coalesce(c.name, '') as name
       from sqlite_master m left join pragma_table_info(m.name) c order by 1`,
    )
    .all()
    .map((row) => row.name);
