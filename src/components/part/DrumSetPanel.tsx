import { View } from 'react-native';

import { pickFilesForPads, type PadPlace } from '@/src/actions/pads';
import { openBrowser } from '@/src/components/browser/openBrowser';
import { Button, Hairline, Label, Row } from '@/src/components/controls';
import { DevicePanel } from '@/src/components/params/DevicePanel';
import { useAction } from '@/src/hooks/useApp';
import { FIRST_PAD_NOTE } from '@/src/music/limits';
import { noteName } from '@/src/music/units';
import type { Pad } from '@/src/project/schema';

import { PadControls } from './PadControls';
import { PadTools } from './PadTools';
import { PadTrim } from './PadTrim';

/** The chosen pad's sample and settings, then what applies to the whole set. */
export function DrumSetPanel({ place, pads, color }: { place: PadPlace; pads: Pad[]; color: string }) {
  const run = useAction();
  const pad = pads[place.pad]!;
  const { sample } = pad;
  const facts = [
    `Pad ${place.pad + 1}`,
    noteName(FIRST_PAD_NOTE + place.pad),
    pad.locked && 'stays when a set is loaded',
  ];
  return (
    <View testID="drum-set" className="gap-2">
      <View testID="pad-sample" className="-mx-4 -mt-2">
        <Row
          icon="sample"
          title={sample?.name ?? 'Choose a sample'}
          tone={sample ? undefined : 'accent'}
          detail={facts.filter(Boolean).join(' · ')}
          value={sample ? `${(sample.frames / sample.sampleRate).toFixed(2)} s` : undefined}
          chevron
          onPress={() => openBrowser({ type: 'pad', ...place })}
        />
      </View>
      {sample && <PadTrim place={place} pad={pad} sample={sample} color={color} />}
      <PadTools place={place} pads={pads} />
      {sample && <PadControls place={place} pad={pad} color={color} />}
      <Hairline />
      <DevicePanel ownerId={place.layerId} color={color} />
      <Button title="Fill pads from WAV files" icon="import" onPress={() => run(pickFilesForPads, place.layerId)} />
      <Label variant="caption" tone="muted">
        Kicks, snares and hats are placed by their names. Locked pads stay.
      </Label>
    </View>
  );
}
