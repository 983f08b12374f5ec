export async function up(db) {
  await db.schema
    .createTable('images')
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('content_type', 'text', (column) => column.notNull())
    .addColumn('bytes', 'integer', (column) => column.notNull())
    .addColumn('unused_since', 'text')
    .addColumn('sealed', 'blob', (column) => column.notNull())
    .addPrimaryKeyConstraint('images_key', ['user_id', 'id'])
    .execute();
}
