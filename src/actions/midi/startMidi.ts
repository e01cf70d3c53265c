import { findControllers } from '@/src/midi/controllers/recognition';
import { MidiParser } from '@/src/midi/messages';
import type { MidiEndpoint } from '@/src/midi/midiPort';

import { attempt, type App } from '../app';
import { launchStore } from '../launchStore';
import { selectedTrack } from '../selectedTrack';
import { Controllers } from './controllers';
import { followSelectedTrack, playKeyboard, releaseKeyboard, sourceNumber } from './keyboards';
import { handleKnob } from './mappings';
import { sendTrackNotes } from './midiOut';
import { midiPort, midiState } from './midiState';

export function requestMidi(app: App): void {
  app.settings.setState({ midiRequested: true });
}

export function setInputUsed(app: App, inputId: string, used: boolean): void {
  app.settings.setState(({ ignoredMidiDevices }) => ({
    ignoredMidiDevices: [...ignoredMidiDevices.filter((id) => id !== inputId), ...(used ? [] : [inputId])],
  }));
}

/** Connects MIDI devices to keyboards, mappings, controllers and track outputs. Returns the way to stop. */
export function startMidi(app: App): () => void {
  const port = midiPort(app);
  const state = midiState(app);
  const controllers = new Controllers(app);
  const inputsInUse = new Map<string, { input: MidiEndpoint; parser: MidiParser }>();
  let keyboardIds: string[] = [];
  let hasOpened = false;

  function assignDevices(): void {
    const { ignoredMidiDevices, controllerProfiles } = app.settings.getState();
    const { outputs } = state.getState();
    const inputs = state.getState().inputs.filter(({ id }) => !ignoredMidiDevices.includes(id));
    controllers.connect(findControllers({ inputs, outputs }, controllerProfiles));

    const before = [...inputsInUse.keys()];
    const keyboardsBefore = keyboardIds;
    for (const id of before) if (!inputs.some((input) => input.id === id)) inputsInUse.delete(id);
    for (const input of inputs)
      if (!inputsInUse.has(input.id)) inputsInUse.set(input.id, { input, parser: new MidiParser() });
    keyboardIds = inputs.map(({ id }) => id).filter((id) => !controllers.has(id));
    port.routeToEngine?.(Object.fromEntries(keyboardIds.map((id) => [id, sourceNumber(app, id)])));
    for (const id of before) {
      if (!inputsInUse.has(id) || keyboardsBefore.includes(id) !== keyboardIds.includes(id)) releaseKeyboard(app, id);
    }
  }

  function receive(inputId: string, bytes: Iterable<number>): void {
    const source = inputsInUse.get(inputId);
    if (!source) return;
    const messages = source.parser.read(bytes);
    if (messages.length > 0) app.engine.resume();
    if (!port.routeToEngine && keyboardIds.includes(inputId)) playKeyboard(app, inputId, bytes);
    for (const message of messages) {
      if (message.kind === 'cc' && handleKnob(app, source.input, message.channel, message.number, message.value))
        continue;
      controllers.handle(inputId, message);
    }
  }

  async function openIfWanted(): Promise<void> {
    const isWanted = app.settings.getState().midiRequested || !(await port.asksPermission());
    if (!isWanted || hasOpened) return;
    hasOpened = true;
    const access = await port.open({
      onBytes: (inputId, bytes) => void attempt(app, () => receive(inputId, bytes)),
      onEndpoints(endpoints) {
        state.setState(endpoints);
        assignDevices();
      },
    });
    state.setState({ access });
  }

  const showUse = () => controllers.refresh({ comeBack: true });
  const stops = [
    ...followSelectedTrack(app),
    sendTrackNotes(app),
    app.document.store.subscribe(showUse),
    selectedTrack(app).subscribe(showUse),
    launchStore(app).subscribe(({ playing }) => controllers.refresh({ comeBack: playing })),
    app.settings.subscribe((settings, before) => {
      if (settings.midiRequested !== before.midiRequested) void attempt(app, openIfWanted);
      assignDevices();
      controllers.refresh();
    }),
    app.platform.onLeave(() => controllers.leave()),
  ];
  void attempt(app, openIfWanted);

  return () => {
    stops.forEach((stop) => stop());
    controllers.connect([]);
  };
}
