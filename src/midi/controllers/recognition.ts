import type { MidiEndpoint, MidiEndpoints } from '../midiPort';
import { APC40 } from './apc40';
import { LAUNCHPAD_MINI, LAUNCHPAD_PRO, LAUNCHPAD_X } from './launchpads';
import type { ControllerProfile } from './profile';

export const CONTROLLER_PROFILES = [APC40, LAUNCHPAD_X, LAUNCHPAD_MINI, LAUNCHPAD_PRO];

/** Chosen for a device, it makes even a known controller an ordinary source of notes and knobs. */
export const NO_PROFILE = 'none';

export interface ConnectedController {
  profile: ControllerProfile;
  inputId: string;
  outputId: string | undefined;
}

function recognise({ name, position }: MidiEndpoint): ControllerProfile | undefined {
  return CONTROLLER_PROFILES.find((profile) =>
    position === undefined
      ? profile.portName.test(name)
      : profile.productName.test(name) && position === profile.portPosition,
  );
}

/** `choices` holds the profiles that the user has set, by input. Each input is paired with its own device's output. */
export function findControllers({ inputs, outputs }: MidiEndpoints, choices: Record<string, string>) {
  const free = new Set(outputs);
  return inputs.flatMap((input): ConnectedController[] => {
    const choice = choices[input.id];
    const profile = choice ? CONTROLLER_PROFILES.find(({ id }) => id === choice) : recognise(input);
    if (!profile) return [];
    const candidates = [...free];
    const output =
      candidates.find(({ name }) => name === input.name) ?? candidates.find((each) => recognise(each) === profile);
    if (output) free.delete(output);
    return [{ profile, inputId: input.id, outputId: output?.id }];
  });
}
