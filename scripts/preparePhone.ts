// Writes what a phone build needs and Gradle and CocoaPods do not make: engine headers, sounds and the module's glue.
import { generateHeaders } from './engine/buildEngine';
import { generateAll } from './generated';
import { runProgram } from './programs';
import { runScript } from './runScript';

const CODEGEN = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

runScript(async () => {
  await generateHeaders();
  for (const platform of ['android', 'ios']) {
    await runProgram(process.execPath, [CODEGEN, '-p', 'modules/engine', '-t', platform, '-s', 'library']);
  }
  await generateAll();
});
