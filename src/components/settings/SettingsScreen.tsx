import Constants from 'expo-constants';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Row, Screen, ScreenHeader, ScrollBody, Section, Segmented } from '@/src/components/controls';
import { MidiSettings } from '@/src/components/midi/MidiSettings';
import { goBack } from '@/src/components/shell/navigation';
import { SyncSettings } from '@/src/components/sync/SyncSettings';
import { useApp } from '@/src/hooks/useApp';

import { AudioSection } from './AudioSection';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const { settings } = useApp();
  const theme = useStore(settings, (state) => state.theme);
  return (
    <Screen grouped>
      <ScreenHeader title="Settings" onDone={goBack} />
      <ScrollBody>
        <AudioSection />
        <SyncSettings />
        <MidiSettings />
        <Section title="Theme">
          <View className="px-4 py-2">
            <Segmented
              label="Theme"
              options={THEMES}
              value={theme}
              onChange={(chosen) => settings.setState({ theme: chosen })}
            />
          </View>
        </Section>
        <Section footer={`Groovebox ${Constants.expoConfig?.version ?? ''}`}>
          <Row
            icon="manual"
            title="Manual"
            detail="It works offline."
            chevron
            onPress={() => router.navigate('/manual')}
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
