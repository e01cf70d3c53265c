import { ControllerDriver } from '@/src/midi/controllers/controllerDriver';
import type { ConnectedController } from '@/src/midi/controllers/recognition';
import type { MidiMessage } from '@/src/midi/messages';

import type { App } from '../app';
import { controllerHost } from './controllerHost';
import { midiPort, midiState } from './midiState';

/** A device can miss what is sent just after its port opens. */
const ENTER_AGAIN_MS = 500;

interface Running extends ConnectedController {
  driver: ControllerDriver;
  timer: ReturnType<typeof setTimeout>;
}

/** Undefined goes back to recognising the device by its name. */
export function chooseProfile(app: App, inputId: string, profileId: string | undefined): void {
  app.settings.setState(({ controllerProfiles: { [inputId]: _replaced, ...others } }) => ({
    controllerProfiles: profileId ? { ...others, [inputId]: profileId } : others,
  }));
}

/** The grid controllers that the app has taken over. */
export class Controllers {
  private readonly running = new Map<string, Running>();
  private away = false;

  constructor(private readonly app: App) {}

  has(inputId: string): boolean {
    return this.running.has(inputId);
  }

  connect(wanted: ConnectedController[]): void {
    for (const [inputId, { profile, outputId, driver, timer }] of this.running) {
      if (wanted.some((each) => each.inputId === inputId && each.profile === profile && each.outputId === outputId))
        continue;
      clearTimeout(timer);
      driver.leave();
      this.running.delete(inputId);
    }
    for (const controller of wanted.filter(({ inputId }) => !this.has(inputId))) {
      const { profile, inputId, outputId } = controller;
      const send = (message: number[]) => void (outputId && midiPort(this.app).send(outputId, message));
      const driver = new ControllerDriver(profile, controllerHost(this.app, inputId), send);
      driver.enter();
      this.running.set(inputId, { ...controller, driver, timer: setTimeout(() => driver.enter(), ENTER_AGAIN_MS) });
    }
    this.publish();
  }

  handle(inputId: string, message: MidiMessage): void {
    const driver = this.running.get(inputId)?.driver;
    if (!driver || !this.app.document.isOpen) return;
    // In its own mode a device's buttons mean other things, so the first press only takes it back.
    if (this.away) return this.refresh({ comeBack: true });
    const { window } = driver;
    driver.handle(message);
    if (driver.window !== window) this.publish();
  }

  refresh({ comeBack = false } = {}): void {
    if (this.away && !comeBack) return;
    for (const { driver } of this.running.values()) {
      if (this.away) driver.enter();
      else driver.refresh();
    }
    this.away = false;
  }

  /** Gives every device its own mode back, until the app is used again. */
  leave(): void {
    this.away = true;
    for (const { driver, timer } of this.running.values()) {
      clearTimeout(timer);
      driver.leave();
    }
  }

  private publish(): void {
    const entries = Array.from(this.running, ([id, { profile, driver }]) => [
      id,
      { profileId: profile.id, window: driver.window },
    ]);
    midiState(this.app).setState({ controllers: Object.fromEntries(entries) });
  }
}
