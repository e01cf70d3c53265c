import type { PropsWithChildren } from 'react';

import { EmptyState, Screen } from '@/src/components/controls';
import { Refusal } from '@/src/music/refusal';

/** A whole page that says what went wrong. The children are the ways out. */
export function Failure({ error, children }: PropsWithChildren<{ error: unknown }>) {
  const cause = error instanceof Error ? error.message : String(error);
  const [title, hint] = error instanceof Refusal ? [error.message, error.detail] : ['Something went wrong', cause];
  return (
    <Screen>
      <EmptyState icon="warning" title={title} hint={hint}>
        {children}
      </EmptyState>
    </Screen>
  );
}
