// Runs before `npm test`, so that a missing prerequisite gives one message instead of one per test.
import {StartError} from '../server/startError';
import {getChromiumLaunchOptions} from './chromium';
import {createThrowawayDatabase} from './database';

const checkPrerequisites = async (): Promise<void> => {
  getChromiumLaunchOptions();
  const database = await createThrowawayDatabase();
  await database.drop();
};

checkPrerequisites().catch(error => {
  console.error(error instanceof StartError ? error.message : error);
  process.exitCode = 1;
});
