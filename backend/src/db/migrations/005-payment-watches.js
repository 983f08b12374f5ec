export async function up({ schema }) {
  await schema
    .createTable('payment_watches')
    .addColumn('id', 'text', (column) => column.primaryKey().notNull())
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('due_at', 'text', (column) => column.notNull())
    .execute();
  await schema.createIndex('payment_watches_by_time').on('payment_watches').column('due_at').execute();
}
