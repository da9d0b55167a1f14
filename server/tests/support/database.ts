import { createDatabaseUrl } from '../../dev/databases.js';

/** One per worker. `setup.ts` creates it for each test file and empties it for each test. */
export const TEST_DATABASE_URL = createDatabaseUrl('satchel_test');
