import type { AudioEngine } from './audioEngine';

const BUSY_INTERVAL_MS = 15;
const IDLE_INTERVAL_MS = 120;
/** A command shows in the status only once a block has been rendered, so a gesture is followed by quick polls. */
const EAGER_INTERVAL_MS = 4;
const EAGER_POLLS = 5;

/** Polls about once a screen frame while anything sounds, and seldom otherwise. Returns the way to stop. */
export function keepPolling(engine: AudioEngine): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let eagerPolls = 0;
  let stopped = false;

  function schedule(): void {
    const { launch, masterPeaks } = engine.status();
    const busy = launch.playing || masterPeaks[0] !== 0 || masterPeaks[1] !== 0;
    clearTimeout(timer);
    if (!stopped)
      timer = setTimeout(poll, eagerPolls > 0 ? EAGER_INTERVAL_MS : busy ? BUSY_INTERVAL_MS : IDLE_INTERVAL_MS);
  }

  function poll(): void {
    eagerPolls = Math.max(0, eagerPolls - 1);
    // A link that has failed reports that through its output state.
    engine.poll().then(schedule, schedule);
  }

  const unlisten = engine.listen({
    performed() {
      const wasEager = eagerPolls > 0;
      eagerPolls = EAGER_POLLS;
      if (!wasEager) schedule();
    },
  });
  schedule();
  return () => {
    stopped = true;
    clearTimeout(timer);
    unlisten();
  };
}
