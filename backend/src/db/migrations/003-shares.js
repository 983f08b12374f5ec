export async function up({ schema }) {
  await schema
    .createTable('shares')
    .addColumn('token_hash', 'text', (column) => column.primaryKey().notNull())
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('expires_at', 'text', (column) => column.notNull())
    .addColumn('sealed_copies', 'text', (column) => column.notNull())
    .execute();
  await schema.createIndex('shares_by_user').on('shares').columns(['user_id', 'id']).execute();
}
