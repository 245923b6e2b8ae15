/** @type {import('drizzle-kit').Config} */
module.exports = {
  dialect: 'sqlite',
  schema: './src/database/schema.ts',
  out: './src/database/migrations',
};
