import { attempt, type App } from '../app';
import { importAndReport } from '../importFiles';
import { leaveSeat, takeSeat } from './audioHolds';
import { eraseExpired } from './care';
import { collectUnused } from './collect';
import { OUTBOX } from './share';
import { openLibrary } from './state';

/** Tidying waits until the app has settled. */
const TIDY_AFTER_MS = 30_000;

export async function tidyLibrary(app: App): Promise<void> {
  await eraseExpired(app);
  await collectUnused(app);
}

/** Opens the library ahead of the Browser, takes files from the system, and later frees unused space. */
export function startLibrary(app: App): () => void {
  void attempt(app, () => Promise.all([takeSeat(app), openLibrary(app), app.files.remove(OUTBOX)]));
  const stopListening = app.platform.onIncomingFiles((files) => void attempt(app, () => importAndReport(app, files)));
  // Whatever a failed tidy leaves, the next one finds.
  const timer = setTimeout(() => tidyLibrary(app).catch(() => {}), TIDY_AFTER_MS);
  return () => {
    clearTimeout(timer);
    stopListening();
    void leaveSeat(app);
  };
}
