import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createApp } from '@/src/actions/createApp';
import { addProject, openProject } from '@/src/actions/projects';
import { createMemoryEngine } from '@/src/audio/memoryEngine';
import { AppContext } from '@/src/hooks/useApp';
import { ScriptedMidiPort } from '@/src/midi/scriptedMidiPort';
import { bareProject, newClip, newLayer } from '@/src/project/create';
import { MemoryFileStore } from '@/src/storage/memoryFileStore';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-audio-api', () => ({}));
jest.mock('expo-router', () => ({
  router: {},
  useIsFocused: () => true,
  useFocusEffect: () => {},
  useLocalSearchParams: () => ({ clipId: 'beat', track: '0' }),
}));

const APP_FOLDER = path.join(__dirname, '../app');
const ROUTES = readdirSync(APP_FOLDER, { recursive: true, encoding: 'utf8' }).filter(
  (file) => file.endsWith('.tsx') && !file.includes('_layout'),
);

async function appWithProject() {
  const files = new MemoryFileStore();
  const platform = {
    files,
    settingsStorage: { getItem: async () => null, setItem: async () => {} },
    createMidiPort: () => new ScriptedMidiPort(),
    openBundled: async () => null,
    lock: async () => () => {},
  };
  const app = await createApp(platform, () => {}, { interactive: false, engine: createMemoryEngine(files) });
  const project = bareProject('Screens');
  const notes = [{ pitch: 60, startTick: 0, lengthTick: 480, velocity: 100 }];
  project.tracks[0].layers = [newLayer('synth')];
  project.clips.push(newClip(project.tracks[0], 0, { id: 'beat', notes }));
  await openProject(app, (await addProject(app, project)).id);
  return app;
}

/** Canvases draw nothing until they have a size. */
async function layOut() {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } };
  const measured = screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout);
  await act(async () => measured.forEach((node) => node.props.onLayout(event)));
}

test.each(ROUTES)('%s renders, with something to press', async (route) => {
  const Route = jest.requireActual(path.join(APP_FOLDER, route)).default;
  const app = await appWithProject();
  render(
    <AppContext value={app}>
      <GestureHandlerRootView>
        <Route />
      </GestureHandlerRootView>
    </AppContext>,
  );
  await layOut();
  expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
  screen.unmount();
  app.close();
});
