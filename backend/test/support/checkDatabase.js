// Runs before the tests, so that an unusable PostgreSQL server gives one message instead of one failure for each test.
import { createTemporaryDatabase } from '../../tooling/database.js';

try {
  const database = await createTemporaryDatabase();
  await database.drop();
} catch (error) {
  console.error(`The backend tests could not create a database. ${error.message}`);
  process.exitCode = 1;
}
