import { ScrollView } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Label } from './Label';
import { Touchable } from './Touchable';

export interface Tool<Id extends string> {
  id: Id;
  label: string;
  icon: IconName;
  /** In use though not open: its icon stays blue. */
  applied?: boolean;
  disabled?: boolean;
}

interface ToolStripProps<Id extends string> {
  tools: readonly Tool<Id>[];
  selected?: Id | null;
  /** Also called for the selected tool, so that a second tap can close it. */
  onSelect: (id: Id) => void;
}

export function ToolButton({
  tool,
  selected,
  onPress,
}: {
  tool: Tool<string>;
  selected?: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable
      label={tool.label}
      selected={selected}
      disabled={tool.disabled}
      onPress={onPress}
      className={`h-12 min-w-12 max-w-24 grow items-center justify-center gap-0.5 rounded-tool px-1 ${selected ? 'bg-wash' : ''}`}
    >
      <Icon name={tool.icon} tone={selected || tool.applied ? 'accent' : 'ink'} />
      <Label variant="tool" tone={selected ? 'accent' : 'muted'} numberOfLines={1}>
        {tool.label}
      </Label>
    </Touchable>
  );
}

export function ToolStrip<Id extends string>({ tools, selected, onSelect }: ToolStripProps<Id>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ height: 56, flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName="grow items-center justify-center gap-0.5 px-1.5"
    >
      {tools.map((tool) => (
        <ToolButton key={tool.id} tool={tool} selected={tool.id === selected} onPress={() => onSelect(tool.id)} />
      ))}
    </ScrollView>
  );
}
