import { createContext, useCallback, useContext } from 'react';

import { attempt, type App } from '@/src/actions/app';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}

/** Gives `run(action, ...args)`, which starts the action at once and shows any failure as a toast. */
export function useAction() {
  const app = useApp();
  return useCallback(
    <Args extends unknown[], Result>(action: (app: App, ...args: Args) => Result | Promise<Result>, ...args: Args) =>
      attempt<Result>(app, () => action(app, ...args)),
    [app],
  );
}
