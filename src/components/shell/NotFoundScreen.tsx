import { Button, EmptyState, Screen } from '@/src/components/controls';

import { showProjects } from './navigation';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState icon="help" title="Nothing at this address">
        <Button large kind="accent" title="Go to Projects" onPress={showProjects} />
      </EmptyState>
    </Screen>
  );
}
