import { Button, EmptyState, attempt } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';

import { startActions } from './startActions';

export function StartState() {
  return (
    <EmptyState
      icon="session"
      title="No projects yet"
      hint="Build clips, launch them in time, and arrange them into a song."
    >
      {startActions(useApp()).map(({ label, icon, onPress }, index) => (
        <Button
          key={label}
          large
          kind={index === 0 ? 'accent' : 'fill'}
          icon={icon}
          title={label}
          onPress={() => attempt(onPress)}
        />
      ))}
    </EmptyState>
  );
}
