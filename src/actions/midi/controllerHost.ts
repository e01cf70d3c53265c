import { clipStateOf } from '@/src/audio/status';
import type { TransportCommand } from '@/src/midi/controllers/profile';
import type { ControllerHost, Dial } from '@/src/midi/controllers/surface';
import { CC, encodeMidi, MAX_DATA } from '@/src/midi/messages';
import { clipAt, isDrumTrack } from '@/src/project/lookup';
import { CROSSFADER_TARGET, paramOwners, targetOf } from '@/src/project/targets';
import { swatch } from '@/src/theme/swatches';

import type { App } from '../app';
import { armAutomation, automationArm } from '../automation/automationRecording';
import { commitParam } from '../params';
import { selectedTrack, selectTrack } from '../selectedTrack';
import { launchClip, launchScene, setTempo, stopAll, stopTrack, tapTempo, togglePlay } from '../transport';
import { playKeyboard } from './keyboards';
import { knobPosition, turnKnob } from './knobMoves';

/** What a grid controller sees and does. With no project open it is dark. */
export function controllerHost(app: App, inputId: string): ControllerHost {
  const project = () => app.document.store.getState().project;
  const trackOf = (index: number) => project()?.tracks[index];
  const playerOf = (index: number) => app.engine.status().launch.decks[0].tracks[index];
  const selected = () => selectedTrack(app).getState().index;
  const isArmed = () => automationArm(app).getState().armed;

  function targetOfDial(dial: Dial): string {
    if (dial.kind === 'crossfader') return CROSSFADER_TARGET;
    if (dial.kind !== 'device') return targetOf(trackOf(dial.track)?.id ?? '', dial.kind);
    const layer = trackOf(selected())?.layers[0];
    const params = Object.entries((layer && paramOwners(app.document.project).get(layer.id)?.spec.params) ?? {});
    const keys = params.filter(([, spec]) => spec.kind === 'number' && !spec.fixed).map(([key]) => key);
    return targetOf(layer?.id ?? '', keys[dial.index] ?? '');
  }

  const commands: Record<TransportCommand, { isOn(): boolean; run(): void }> = {
    play: { isOn: () => app.engine.status().launch.playing, run: () => togglePlay(app) },
    stopAll: { isOn: () => false, run: () => stopAll(app) },
    tap: { isOn: () => false, run: () => tapTempo(app) },
    record: { isOn: isArmed, run: () => armAutomation(app, !isArmed()) },
    metronome: {
      isOn: () => app.settings.getState().metronome,
      run: () => app.settings.setState(({ metronome }) => ({ metronome: !metronome })),
    },
  };

  return {
    clipAt(track, scene) {
      const clip = app.document.isOpen ? clipAt(app.document.project, track, scene) : undefined;
      return clip && { state: clipStateOf(playerOf(track), clip.id), colorHex: swatch(clip.color) };
    },
    trackColorHex: (track) => swatch(trackOf(track)?.color ?? 0),
    isTrackButtonOn(button, track) {
      if (button === 'stop') return Boolean(playerOf(track)?.playingClipId);
      return button === 'select' ? track === selected() : Boolean(trackOf(track)?.[button]);
    },
    isCommandOn: (command) => commands[command].isOn(),
    selectedTrack: selected,
    hasDrums(index) {
      const track = trackOf(index);
      return track !== undefined && isDrumTrack(track);
    },
    positionOf: (dial) => knobPosition(app, targetOfDial(dial)),

    pressCell: (track, scene) => launchClip(app, track, scene),
    pressScene: (scene) => launchScene(app, scene),
    pressTrackButton(button, index) {
      const track = trackOf(index);
      if (button === 'stop') stopTrack(app, index);
      else if (button === 'select') selectTrack(app, index);
      else if (track) commitParam(app, targetOf(track.id, button), !track[button]);
    },
    pressCommand: (command) => commands[command].run(),
    turn: (dial, position) => turnKnob(app, targetOfDial(dial), position),
    nudgeTempo: (bpm) => setTempo(app, app.document.project.tempo + bpm, 'tempo knob'),
    playKey: (pitch, velocity) => playKeyboard(app, inputId, encodeMidi('note', 0, pitch, velocity)),
    setPedal: (down) => playKeyboard(app, inputId, encodeMidi('cc', 0, CC.sustain, down ? MAX_DATA : 0)),
  };
}
