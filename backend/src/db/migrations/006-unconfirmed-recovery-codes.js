export async function up({ schema }) {
  await schema
    .alterTable('users')
    .addColumn('recovery_code_unconfirmed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}
