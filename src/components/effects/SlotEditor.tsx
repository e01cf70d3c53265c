import { View } from 'react-native';

import { applyEffectPreset } from '@/src/actions/effects';
import { Pills } from '@/src/components/controls';
import { DevicePanel } from '@/src/components/params/DevicePanel';
import { EFFECT_PRESETS, type EffectPreset } from '@/src/devices/effects/presets';
import { useAction } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { presetValuesFor } from '@/src/project/edits/effects';
import type { EffectSlot, Project } from '@/src/project/schema';

import { EqGraph } from './EqGraph';
import { effectName, idleKeys } from './slotFacts';

function isSetTo(project: Project, slot: EffectSlot, preset: EffectPreset): boolean {
  return Object.entries(presetValuesFor(project, slot, preset)).every(([key, value]) => slot.params[key] === value);
}

/** One effect's presets and parameters. */
export function SlotEditor({ slot }: { slot: EffectSlot }) {
  const run = useAction();
  const presets = EFFECT_PRESETS.filter((preset) => preset.type === slot.type);
  const current = useProject((project) => presets.find((preset) => isSetTo(project, slot, preset)));
  return (
    <View
      role="group"
      aria-label={`${effectName(slot)} settings`}
      className="overflow-hidden rounded-group bg-card py-2"
    >
      <Pills
        label="Factory presets"
        options={presets.map((preset) => ({ value: preset, label: preset.name }))}
        value={current}
        onChange={(preset) => run(applyEffectPreset, slot.id, preset)}
      />
      <View className="gap-1 px-4 pt-1">
        {slot.type === 'eq' && <EqGraph ownerId={slot.id} />}
        <DevicePanel ownerId={slot.id} omit={idleKeys(slot)} />
      </View>
    </View>
  );
}
