import { View } from 'react-native';

import { Dialog, Label, Pills } from '@/src/components/controls';
import { EFFECT_FAMILIES } from '@/src/devices/effects';

interface AddEffectDialogProps {
  onChoose: (type: string) => void;
  onClose: () => void;
}

export function AddEffectDialog({ onChoose, onClose }: AddEffectDialogProps) {
  return (
    <Dialog wide title="Add effect" onClose={onClose}>
      {EFFECT_FAMILIES.map(({ name, effects }) => (
        <View key={name}>
          <Label role="heading" aria-level={3} variant="caption" weight="semibold" tone="muted">
            {name}
          </Label>
          <Pills
            wrap
            label={name}
            options={effects.map((effect) => ({ value: effect.type, label: effect.name }))}
            value={null}
            onChange={onChoose}
          />
        </View>
      ))}
    </Dialog>
  );
}
