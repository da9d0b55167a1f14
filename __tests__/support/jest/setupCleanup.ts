import { runCleanups } from '../cleanup';

afterEach(async () => {
  jest.useRealTimers();
  await runCleanups();
});
