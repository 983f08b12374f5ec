// Text and integers only, so that the same schema runs on SQLite and PostgreSQL.
const notNull = (column) => column.notNull();
const primaryKey = (column) => column.primaryKey().notNull();
const owner = (column) => column.notNull().references('users.id').onDelete('cascade');

export async function up({ schema }) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('login', 'text', notNull)
    .addColumn('login_key', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', notNull)
    .addColumn('recovery_hash', 'text', notNull)
    .addColumn('sync_epoch', 'text', notNull)
    .addColumn('last_sequence', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('created_at', 'text', notNull)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', owner)
    .addColumn('used_generation', 'integer', notNull)
    .addColumn('expires_at', 'text', notNull)
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();

  await schema
    .createTable('records')
    .addColumn('user_id', 'text', owner)
    .addColumn('kind', 'text', notNull)
    .addColumn('id', 'text', notNull)
    .addColumn('body', 'text')
    .addColumn('bytes', 'integer', notNull)
    .addColumn('stamp', 'text', notNull)
    .addColumn('sequence', 'integer', notNull)
    .addPrimaryKeyConstraint('records_key', ['user_id', 'kind', 'id'])
    .execute();
  await schema.createIndex('records_by_sequence').on('records').columns(['user_id', 'sequence']).execute();

  await schema
    .createTable('reference_editions')
    .addColumn('version', 'integer', primaryKey)
    .addColumn('tables', 'text')
    .addColumn('bundled_version', 'integer', notNull)
    .addColumn('created_at', 'text', notNull)
    .execute();

  await schema
    .createTable('secrets')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', notNull)
    .execute();
}
