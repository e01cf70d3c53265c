import { COLOR, DARK, nearestColor, toggleLight } from './lights';
import type { StripDial, TrackButton } from './profile';
import { sessionMode } from './sessionMode';
import type { Binding, ControllerHost, ModeLayout, SurfaceState } from './surface';

/** From the top, in the order printed beside a Launchpad X. */
const PAGES = ['volume', 'pan', 'send1', 'send2', 'stop', 'mute', 'solo', 'select'] as const;

const BUTTON_COLORS = { stop: COLOR.red, mute: COLOR.orange, solo: COLOR.yellow, select: COLOR.sky };

const isTrackButton = (page: StripDial | TrackButton): page is TrackButton => page in BUTTON_COLORS;

export function trackButton(host: ControllerHost, button: TrackButton, track: number): Binding {
  const on = host.isTrackButtonOn(button, track);
  // As on a desk's channel switch, the mute button is lit while the track is heard.
  const light = toggleLight(button === 'mute' ? !on : on, BUTTON_COLORS[button]);
  return { light, press: () => host.pressTrackButton(button, track) };
}

/** The side buttons choose a page. On it, each column is a track's fader, or has a button at the bottom. */
export function mixerMode(host: ControllerHost, state: SurfaceState): ModeLayout {
  const { window, mixerPage: page } = state;
  const top = window.rows - 1;
  return {
    pad(column, row) {
      const track = window.track + column;
      const height = top - row;
      if (isTrackButton(page)) return height === 0 ? trackButton(host, page, track) : { light: DARK };

      // Pan needs a centre, which an even number of pads lacks, so there the two middle pads both stand for it.
      const positionAt = (level: number) => (page === 'pan' && Math.abs(level - top / 2) < 1 ? 0.5 : level / top);
      const position = host.positionOf({ kind: page, track }) ?? 0;
      const nearest = positionAt(Math.round(position * top));
      const isLit = page === 'pan' ? positionAt(height) === nearest : positionAt(height) <= nearest;
      return {
        light: isLit ? { color: nearestColor(host.trackColorHex(track)) } : DARK,
        press: () => host.turn({ kind: page, track }, positionAt(height)),
      };
    },
    scene(row) {
      const chosen = PAGES[row] ?? page;
      return {
        light: toggleLight(chosen === page, isTrackButton(chosen) ? BUTTON_COLORS[chosen] : COLOR.green),
        press() {
          if (chosen === 'stop' && page === 'stop') host.pressCommand('stopAll');
          state.mixerPage = chosen;
        },
      };
    },
    arrow: sessionMode(host, state).arrow,
  };
}
