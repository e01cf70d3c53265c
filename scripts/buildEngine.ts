// Builds the engine that GROOVEBOX_ENGINE names, and prints its path.
import { buildEngine, chosenBuild } from './engine/buildEngine';
import { runScript } from './runScript';

runScript(async () => console.log(await buildEngine(chosenBuild())));
