import { View } from 'react-native';

import { auditionPad, changePad, type PadPlace } from '@/src/actions/pads';
import { Label, Pills, Segmented, Slider } from '@/src/components/controls';
import { formatValue, positionOf, valueAt, type NumberParam } from '@/src/devices/params';
import { useAction } from '@/src/hooks/useApp';
import { EMPTY_PAD, FULL_DECAY_SEC, padSchema, type Pad } from '@/src/project/schema/samples';

type NumberKey = 'gainDb' | 'pan' | 'tuneSemitones' | 'decaySec';

function sliderFor(key: NumberKey, look: Pick<NumberParam, 'label' | 'unit' | 'curve' | 'step' | 'detent'>) {
  const { minValue, maxValue } = padSchema.shape[key];
  const spec: NumberParam = { kind: 'number', min: minValue!, max: maxValue!, default: EMPTY_PAD[key], ...look };
  return { key, spec };
}

const SLIDERS = [
  sliderFor('gainDb', { label: 'Gain', unit: 'dB', detent: 0 }),
  sliderFor('pan', { label: 'Pan', unit: 'pan', detent: 0 }),
  sliderFor('tuneSemitones', { label: 'Tune', unit: 'st', step: 0.1, detent: 0 }),
  sliderFor('decaySec', { label: 'Decay', unit: 's', curve: 'log' }),
];
const MODES: { value: Pad['mode']; label: string }[] = [
  { value: 'oneShot', label: 'One-shot' },
  { value: 'gate', label: 'Gate' },
];
const DIRECTIONS = [
  { value: false, label: 'Forward' },
  { value: true, label: 'Reverse' },
];
const CHOKE_GROUPS = Array.from({ length: padSchema.shape.chokeGroup.maxValue! + 1 }, (_, group) => ({
  value: group,
  label: group ? String(group) : 'None',
}));

export function PadControls({ place, pad, color }: { place: PadPlace; pad: Pad; color: string }) {
  const run = useAction();
  return (
    <View>
      {SLIDERS.map(({ key, spec }) => {
        const settingsAt = (position: number) => ({ [key]: valueAt(spec, position) });
        const detent = spec.detent === undefined ? undefined : positionOf(spec, spec.detent);
        const format = (position: number) => {
          const value = valueAt(spec, position);
          return key === 'decaySec' && value === FULL_DECAY_SEC ? 'Full' : formatValue(spec, value);
        };
        return (
          <Slider
            key={key}
            label={spec.label}
            accessibilityLabel={`Pad ${spec.label.toLowerCase()}`}
            color={color}
            value={positionOf(spec, pad[key])}
            format={format}
            origin={detent}
            detents={detent === undefined ? undefined : [detent]}
            resetTo={positionOf(spec, spec.default)}
            onMove={(position) => run(auditionPad, place, settingsAt(position))}
            onCommit={(position) => run(changePad, place, settingsAt(position))}
          />
        );
      })}
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Segmented
            label="Play mode"
            options={MODES}
            value={pad.mode}
            onChange={(mode) => run(changePad, place, { mode })}
          />
        </View>
        <View className="flex-1">
          <Segmented
            label="Direction"
            options={DIRECTIONS}
            value={pad.reverse}
            onChange={(reverse) => run(changePad, place, { reverse })}
          />
        </View>
      </View>
      <Label variant="caption" className="pt-1.5">
        Choke group
      </Label>
      <View className="-mx-4">
        <Pills
          label="Choke group"
          options={CHOKE_GROUPS}
          value={pad.chokeGroup}
          onChange={(chokeGroup) => run(changePad, place, { chokeGroup })}
        />
      </View>
    </View>
  );
}
