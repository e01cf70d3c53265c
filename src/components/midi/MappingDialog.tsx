import { View } from 'react-native';

import { changeMapping, removeMapping } from '@/src/actions/midi/mappings';
import { Button, Dialog, Label, Pills, Segmented, Slider } from '@/src/components/controls';
import { formatValue, valueAt, type ParamSpec } from '@/src/devices/params';
import { useAction } from '@/src/hooks/useApp';
import type { KnobEncoding, MidiMapping } from '@/src/project/schema/midi';

const MODES: { value: MidiMapping['mode']; label: string }[] = [
  { value: 'absolute', label: 'Absolute' },
  { value: 'relative', label: 'Relative' },
];

const ENCODINGS: { value: KnobEncoding; label: string }[] = [
  { value: 'twosComplement', label: 'Two’s complement' },
  { value: 'binaryOffset', label: 'Binary offset' },
  { value: 'signMagnitude', label: 'Sign and magnitude' },
];

interface MappingDialogProps {
  mapping: MidiMapping;
  /** Missing once the mapped device has been removed. */
  spec: ParamSpec | undefined;
  onClose(): void;
}

export function MappingDialog({ mapping, spec, onClose }: MappingDialogProps) {
  const run = useAction();
  const { id } = mapping;
  const format = (position: number) => {
    'worklet';
    return spec ? formatValue(spec, valueAt(spec, position)) : '';
  };

  return (
    <Dialog title={spec?.label ?? 'Removed control'} visible onClose={onClose}>
      <View className="gap-3">
        <Segmented
          label="Knob type"
          options={MODES}
          value={mapping.mode}
          onChange={(mode) => run(changeMapping, id, { mode })}
        />
        {mapping.mode === 'relative' && (
          <>
            <Pills
              label="Encoding"
              wrap
              options={ENCODINGS}
              value={mapping.encoding}
              onChange={(encoding) => run(changeMapping, id, { encoding })}
            />
            <Label variant="caption" tone="muted">
              If the knob jumps or turns the wrong way, try another encoding.
            </Label>
          </>
        )}
        <Slider label="Min" value={mapping.min} format={format} onCommit={(min) => run(changeMapping, id, { min })} />
        <Slider label="Max" value={mapping.max} format={format} onCommit={(max) => run(changeMapping, id, { max })} />
        <Button title="Remove mapping" icon="delete" onPress={() => run(removeMapping, id)} />
      </View>
    </Dialog>
  );
}
