import { parseDatabaseConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrate.js';

await migrateDatabase(parseDatabaseConfig(process.env).DATABASE_URL);
console.log('The database schema is up to date.');
