import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, Label, RoundButton } from '@/src/components/controls';
import { ProjectFrame } from '@/src/components/shell/ProjectFrame';
import { useApp } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { FLOATING_SHADOW } from '@/src/theme/metrics';

import { ClipGrid } from './ClipGrid';
import { sessionView } from './sessionView';

export function SessionScreen() {
  return (
    <ProjectFrame tab="session" right={<EditToggle />}>
      <ClipGrid />
      <GridHint />
    </ProjectFrame>
  );
}

function EditToggle() {
  const view = sessionView(useApp());
  const editing = useStore(view, (state) => state.editing);
  return (
    <RoundButton
      icon="edit"
      label="Edit clips"
      kind={editing ? 'accent' : 'plain'}
      selected={editing}
      onPress={() => view.setState({ editing: !editing })}
    />
  );
}

/** Says what a tap will do, whenever that is not launching. */
function GridHint() {
  const editing = useStore(sessionView(useApp()), (state) => state.editing);
  const empty = useProject((project) => project.clips.every((clip) => clip.scene === null));
  if (!empty && !editing) return null;
  return (
    <View className="absolute inset-x-0 bottom-14 items-center" style={{ pointerEvents: 'none' }}>
      <View
        className="flex-row items-center gap-2 rounded-full bg-card px-4 py-2.5"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Icon name={empty ? 'tap' : 'edit'} size={18} tone="accent" />
        <Label variant="callout">{empty ? 'Tap a cell to add a clip' : 'Tap a clip to edit it'}</Label>
      </View>
    </View>
  );
}
