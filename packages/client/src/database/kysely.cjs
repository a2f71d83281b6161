// Kysely's ES build holds a dynamic import(), which Hermes can't compile. Its CommonJS build doesn't.
const kysely = require("kysely");

exports.Kysely = kysely.Kysely;
exports.SqliteAdapter = kysely.SqliteAdapter;
exports.SqliteIntrospector = kysely.SqliteIntrospector;
exports.SqliteQueryCompiler = kysely.SqliteQueryCompiler;
exports.sql = kysely.sql;
