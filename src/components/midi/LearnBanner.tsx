import { View } from 'react-native';
import { useStore } from 'zustand';

import { knobParam } from '@/src/actions/midi/knobMoves';
import { setLearning } from '@/src/actions/midi/mappings';
import { midiState } from '@/src/actions/midi/midiState';
import { paramTouches } from '@/src/actions/params';
import { Button, Icon, Label } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';

/** Says what MIDI learn is waiting for. It takes no room otherwise. */
export function LearnBanner() {
  const app = useApp();
  const learning = useStore(midiState(app), (state) => state.learning);
  const target = useStore(paramTouches(app), (state) => (learning ? state.lastTarget : null));
  if (!learning) return null;

  const label = target && knobParam(app, target)?.spec.label;
  return (
    <View role="status" className="flex-row items-center gap-2 bg-wash pl-4">
      <Icon name="learn" size={20} tone="accent" />
      <Label variant="callout" tone="accent" numberOfLines={1} className="flex-1">
        {label ? `Turn a knob for ${label}` : 'Touch a control to map it'}
      </Label>
      <Button title="Cancel" kind="plain" onPress={() => setLearning(app, false)} />
    </View>
  );
}
