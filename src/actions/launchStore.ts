import { createStore } from 'zustand/vanilla';

import { perApp } from './app';

/** What plays and what is queued. It changes only at launches, so its subscribers rest during playback. */
export const launchStore = perApp(({ engine }) => {
  const store = createStore(() => engine.status().launch);
  engine.listen({ status: ({ launch }) => store.setState(launch, true) });
  return store;
});
