import { applyRecipe } from '@/src/project/document';

import { attempt, report, type App } from './app';

/** Keeps the engine playing what the document and the settings say, and passes its troubles on to the user. */
export function startEngineWiring(app: App): void {
  const { engine, document, settings } = app;

  document.store.subscribe(({ project, audition }, before) => {
    if (project === before.project && audition === before.audition) return;
    engine.load(project && audition ? applyRecipe(project, audition) : project);
  });

  engine.setMetronome(settings.getState().metronome);
  settings.subscribe(({ metronome, bufferFrames }, before) => {
    if (metronome !== before.metronome) engine.setMetronome(metronome);
    if (bufferFrames !== before.bufferFrames) void attempt(app, () => engine.setBufferFrames(bufferFrames));
  });

  engine.listen({
    problem: (error) => report(app, error),
    output(state, cause) {
      // Music must not burst out again when a call ends, or from the speaker when headphones are pulled.
      if (state === 'interrupted' || state === 'failed') engine.stop();
      if (state === 'failed') app.notify({ kind: 'error', title: 'Audio has stopped', detail: cause });
    },
  });
}
