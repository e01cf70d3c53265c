import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { setSyncEnabled, SYNC_UNAVAILABLE, syncState } from '@/src/actions/sync/tempoSync';
import { Icon, Label, showToast, Touchable } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';

import { peersText } from './peersText';

export function SyncToggle() {
  const app = useApp();
  const enabled = useStore(app.settings, (settings) => settings.syncEnabled);
  const peers = useStore(syncState(app), (state) => state.peers);
  const unavailable = useStore(syncState(app), (state) => state.unavailable);
  const wasTapped = useRef(false);

  useEffect(() => {
    if (wasTapped.current && enabled && unavailable) showToast({ headline: peersText(0), cause: SYNC_UNAVAILABLE });
  }, [enabled, unavailable]);

  const tone = enabled ? 'accent' : 'muted';
  return (
    <Touchable
      testID="sync-toggle"
      label={enabled ? `Tempo sync, ${peersText(peers)}` : 'Tempo sync'}
      selected={enabled}
      onPress={() => {
        wasTapped.current = true;
        setSyncEnabled(app, !enabled);
      }}
    >
      <View className={`h-11 min-w-11 items-center justify-center rounded-tool px-0.5 ${enabled ? 'bg-wash' : ''}`}>
        <Icon name="sync" size={20} tone={tone} />
        <Label variant="tool" tone={tone} tabular numberOfLines={1}>
          {enabled ? peersText(peers) : 'Sync'}
        </Label>
      </View>
    </Touchable>
  );
}
