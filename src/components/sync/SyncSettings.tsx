import { useStore } from 'zustand';

import { setSyncEnabled, setSyncOffset, SYNC_UNAVAILABLE, syncState } from '@/src/actions/sync/tempoSync';
import { NumberField, Row, Section, SwitchRow } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';

import { peersText } from './peersText';

const MAX_OFFSET_MS = 500;

export function SyncSettings() {
  const app = useApp();
  const enabled = useStore(app.settings, (settings) => settings.syncEnabled);
  const offsetMs = useStore(app.settings, (settings) => settings.syncOffsetMs);
  const { peers, unavailable } = useStore(syncState(app));

  return (
    <Section title="Sync" footer={enabled && unavailable ? SYNC_UNAVAILABLE : undefined}>
      <SwitchRow
        icon="sync"
        title="Tempo sync"
        detail="Share tempo, bars, start and stop with apps and instruments on this network."
        value={enabled}
        onChange={(on) => setSyncEnabled(app, on)}
      />
      {enabled && <Row icon="peers" title="Connected" value={peersText(peers)} />}
      <Row
        icon="recent"
        title="Offset"
        detail="Raise it if Groovebox sounds late."
        trailing={
          <NumberField
            label="Sync offset"
            unit="ms"
            value={offsetMs}
            min={-MAX_OFFSET_MS}
            max={MAX_OFFSET_MS}
            step={1}
            onCommit={(value) => setSyncOffset(app, value)}
          />
        }
      />
    </Section>
  );
}
