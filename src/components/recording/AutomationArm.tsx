import { useStore } from 'zustand';

import { armAutomation, automationArm } from '@/src/actions/automation/automationRecording';
import { RoundButton, showToast } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';

export function AutomationArm() {
  const app = useApp();
  const { armed } = useStore(automationArm(app));
  function toggle() {
    armAutomation(app, !armed);
    if (!armed) showToast({ headline: 'Move a control while playing to record it' });
  }
  return (
    <RoundButton
      icon="automation"
      label="Arm automation"
      kind={armed ? 'danger' : 'plain'}
      selected={armed}
      onPress={toggle}
    />
  );
}
