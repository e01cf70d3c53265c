import { View } from 'react-native';

import { openBrowser } from '@/src/components/browser/openBrowser';
import { Button, Dialog, Label, Pills } from '@/src/components/controls';
import { EFFECT_FAMILIES } from '@/src/devices/effects';

interface AddEffectDialogProps {
  /** The chain that a preset from the Browser would join. */
  ownerId: string;
  onChoose: (type: string) => void;
  onClose: () => void;
}

export function AddEffectDialog({ ownerId, onChoose, onClose }: AddEffectDialogProps) {
  function browse() {
    onClose();
    openBrowser({ type: 'newSlot', ownerId });
  }
  const footer = <Button kind="tinted" icon="browser" title="Browse presets" onPress={browse} />;
  return (
    <Dialog wide title="Add effect" onClose={onClose} footer={footer}>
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
