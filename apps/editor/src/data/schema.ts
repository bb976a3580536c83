import { appSchema, tableSchema } from '@nozbe/watermelondb';
import type { ColumnSchema, TableSchemaSpec } from '@nozbe/watermelondb/Schema';
import { addColumns, createTable, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

const batchColumns: ColumnSchema[] = [
  // How many files a batch has. Its sources hold only its cover, so that a list of projects reads no more.
  { name: 'batch_size', type: 'number', isOptional: true },
  { name: 'batch_export_json', type: 'string', isOptional: true },
];

const batchItems: TableSchemaSpec = {
  name: 'batch_items',
  columns: [
    { name: 'project_id', type: 'string', isIndexed: true },
    { name: 'order', type: 'number' },
    { name: 'name', type: 'string' },
    // A row has its source, or else the `Problem` that kept the file from being opened.
    { name: 'source_json', type: 'string', isOptional: true },
    { name: 'problem_json', type: 'string', isOptional: true },
    { name: 'left_out', type: 'boolean' },
    { name: 'adjustments_json', type: 'string', isOptional: true },
    { name: 'status', type: 'string' },
    { name: 'output_name', type: 'string', isOptional: true },
    { name: 'output_uri', type: 'string', isOptional: true },
    { name: 'error_msg', type: 'string', isOptional: true },
    { name: 'source_sha256', type: 'string', isOptional: true },
    { name: 'output_sha256', type: 'string', isOptional: true },
    { name: 'delivered', type: 'boolean' },
    { name: 'record_json', type: 'string', isOptional: true },
  ],
};

export const schema = appSchema({
  version: 3,
  tables: [
    tableSchema({
      name: 'projects',
      columns: [
        { name: 'type', type: 'string' },
        // A JSON array of paths in the app's folder.
        { name: 'source_uris', type: 'string' },
        // For each of those paths, its original's name and dates and what was read from it at import.
        { name: 'source_details_json', type: 'string' },
        { name: 'media_kind', type: 'string' },
        { name: 'status', type: 'string' },
        { name: 'edit_json', type: 'string' },
        // The last finished export. It outlives the `done` status, until another export replaces it.
        { name: 'output_uri', type: 'string', isOptional: true },
        // A `Problem` as JSON, so that it is worded in the language of the day.
        { name: 'error_msg', type: 'string', isOptional: true },
        { name: 'created_at', type: 'number' },
        { name: 'updated_at', type: 'number' },
        ...batchColumns,
      ],
    }),
    tableSchema(batchItems),
    tableSchema({
      name: 'slides',
      columns: [
        { name: 'project_id', type: 'string', isIndexed: true },
        // One of the project's `source_uris`.
        { name: 'image_uri', type: 'string' },
        { name: 'order', type: 'number' },
        { name: 'duration_ms', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'slideshow_settings',
      columns: [
        { name: 'project_id', type: 'string' },
        { name: 'aspect', type: 'string' },
        { name: 'letterbox_color', type: 'string' },
        { name: 'music_uri', type: 'string', isOptional: true },
        { name: 'music_offset_ms', type: 'number' },
        { name: 'music_loop', type: 'boolean' },
        { name: 'fade_out', type: 'boolean' },
      ],
    }),
    tableSchema({
      name: 'watermark_templates',
      columns: [
        { name: 'name', type: 'string' },
        { name: 'layers_json', type: 'string' },
        { name: 'background', type: 'string' },
        // A JSON array of two colours.
        { name: 'bg_colors', type: 'string' },
        { name: 'placement_json', type: 'string' },
        { name: 'preview_uri', type: 'string' },
        { name: 'created_at', type: 'number' },
        { name: 'updated_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'template_assets',
      columns: [
        { name: 'template_id', type: 'string' },
        { name: 'local_uri', type: 'string' },
        { name: 'width', type: 'number' },
        { name: 'height', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'settings',
      columns: [
        { name: 'default_format', type: 'string', isOptional: true },
        { name: 'default_zone', type: 'string', isOptional: true },
        { name: 'language', type: 'string', isOptional: true },
        { name: 'remove_exported_originals', type: 'boolean', isOptional: true },
      ],
    }),
  ],
});

/** Every new schema version needs a step here: WatermelonDB erases a database that it cannot migrate. */
export const migrations = schemaMigrations({
  migrations: [
    {
      toVersion: 2,
      steps: [
        addColumns({
          table: 'settings',
          columns: [
            { name: 'language', type: 'string', isOptional: true },
            { name: 'remove_exported_originals', type: 'boolean', isOptional: true },
          ],
        }),
      ],
    },
    { toVersion: 3, steps: [addColumns({ table: 'projects', columns: batchColumns }), createTable(batchItems)] },
  ],
});
