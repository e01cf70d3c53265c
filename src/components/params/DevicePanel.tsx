import { View } from 'react-native';

import { Label } from '@/src/components/controls';
import { useProject } from '@/src/hooks/useProject';
import { paramOwners, targetOf } from '@/src/project/targets';

import { ParamControl } from './ParamControl';

interface DevicePanelProps {
  ownerId: string;
  /** Shows this group alone, without its heading. */
  group?: string;
  /** Keys that have a control elsewhere, or that do nothing at present. */
  omit?: readonly string[];
  color?: string;
}

/** A device's parameters under their groups' headings, without gutters. */
export function DevicePanel({ ownerId, group, omit, color }: DevicePanelProps) {
  const params = useProject((project) => paramOwners(project).get(ownerId)?.spec.params) ?? {};
  const keys = Object.keys(params).filter((key) => !omit?.includes(key));
  const groups = group ? [group] : [...new Set(keys.map((key) => params[key]?.group))];
  return (
    <View className="gap-3">
      {groups.map((name) => (
        <View key={name ?? ''} role="group" aria-label={name}>
          {name && !group ? (
            <Label role="heading" aria-level={3} variant="caption" weight="semibold" tone="muted">
              {name}
            </Label>
          ) : null}
          {keys
            .filter((key) => params[key]?.group === name)
            .map((key) => (
              <ParamControl key={`${ownerId} ${key}`} target={targetOf(ownerId, key)} color={color} />
            ))}
        </View>
      ))}
    </View>
  );
}
