// Writes every file that the app imports and the repository does not hold.
import { generateAll } from './generated';
import { runScript } from './runScript';

runScript(generateAll);
