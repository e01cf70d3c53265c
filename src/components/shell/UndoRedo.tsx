import { View } from 'react-native';
import { useStore } from 'zustand';

import { RoundButton } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';

export function UndoRedo() {
  const { document } = useApp();
  const canUndo = useStore(document.store, ({ past }) => past.length > 0);
  const canRedo = useStore(document.store, ({ future }) => future.length > 0);
  return (
    <View className="flex-row">
      <RoundButton icon="undo" kind="plain" label="Undo" disabled={!canUndo} onPress={() => document.undo()} />
      <RoundButton icon="redo" kind="plain" label="Redo" disabled={!canRedo} onPress={() => document.redo()} />
    </View>
  );
}
