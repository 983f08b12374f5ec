import { sql } from 'kysely';

const notNull = (column) => column.notNull();
const primaryKey = (column) => column.primaryKey().notNull();

export async function up({ schema }) {
  await schema.alterTable('records').addColumn('lineage', 'text').execute();
  await schema
    .createIndex('lost_versions_by_age')
    .on('records')
    .column('stamp')
    .where(sql`kind = 'lostVersion' and body is not null`)
    .execute();

  await schema
    .createTable('jobs')
    .addColumn('name', 'text', primaryKey)
    .addColumn('due_at', 'text', notNull)
    .execute();

  await schema
    .createTable('attempts')
    .addColumn('kind', 'text', notNull)
    .addColumn('subject', 'text', notNull)
    .addColumn('place', 'text', notNull)
    .addColumn('spent', 'integer', notNull)
    .addColumn('ends_at', 'text', notNull)
    .addPrimaryKeyConstraint('attempts_key', ['subject', 'kind', 'place'])
    .execute();

  await schema.alterTable('images').addColumn('object_key', 'text').execute();
  await schema
    .createIndex('images_in_bucket')
    .on('images')
    .column('object_key')
    .where('object_key', 'is not', null)
    .execute();
  await schema
    .createTable('loose_objects')
    .addColumn('object_key', 'text', primaryKey)
    .addColumn('kept_until', 'text')
    .execute();

  await schema
    .createTable('grant_counts')
    .addColumn('series', 'text', primaryKey)
    .addColumn('issued', 'integer', notNull)
    .execute();
}
