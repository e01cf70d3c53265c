import { useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { setLaunchQuantize, setSwing, setTimeSignature, tapTempo } from '@/src/actions/transport';
import { Button, Dialog, Label, Pills, Segmented, Slider, askText } from '@/src/components/controls';
import { useAction } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { LAUNCH_QUANTIZE, TIME_SIGNATURE_PATTERN, type LaunchQuantize } from '@/src/music/time';
import { newId } from '@/src/project/ids';

import { TempoField } from './TempoField';

export const QUANTIZE_NAMES: Record<LaunchQuantize, string> = {
  off: 'Off',
  beat: '1 beat',
  bar: '1 bar',
  '2bars': '2 bars',
  '4bars': '4 bars',
};

const COMMON_SIGNATURES = ['3/4', '4/4', '6/8', '7/8'];
const OTHER = 'other';

export function TimingDialog({ onClose }: { onClose: () => void }) {
  const run = useAction();
  const quantize = useProject((project) => project.launchQuantize);
  const timeSig = useProject((project) => project.timeSig);
  const common = COMMON_SIGNATURES.includes(timeSig);

  async function chooseSignature(choice: string) {
    const signature = choice === OTHER ? await askSignature(timeSig) : choice;
    if (signature) run(setTimeSignature, signature);
  }

  return (
    <Dialog title="Timing" onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <TempoField width={96} />
        {/* A beat is the moment that the finger lands, not the one when it lifts. */}
        <Button large kind="tinted" icon="tap" title="Tap tempo" className="flex-1" onPressIn={() => run(tapTempo)} />
      </View>
      <Setting title="Launch quantize">
        <Segmented
          label="Launch quantize"
          options={LAUNCH_QUANTIZE.map((value) => ({ value, label: QUANTIZE_NAMES[value] }))}
          value={quantize}
          onChange={(value) => run(setLaunchQuantize, value)}
        />
      </Setting>
      <Setting title="Time signature">
        <Pills
          wrap
          label="Time signature"
          options={[
            ...COMMON_SIGNATURES.map((value) => ({ value, label: value })),
            { value: OTHER, label: common ? 'Other' : timeSig },
          ]}
          value={common ? timeSig : OTHER}
          onChange={chooseSignature}
        />
      </Setting>
      <SwingSlider />
    </Dialog>
  );
}

function askSignature(initial: string): Promise<string | null> {
  return askText({
    title: 'Time signature',
    label: 'Time signature',
    initial,
    confirm: 'Set',
    validate: (text) =>
      TIME_SIGNATURE_PATTERN.test(text) ? undefined : 'Use 1 to 32 beats over 1, 2, 4, 8 or 16, such as 5/4',
  });
}

function SwingSlider() {
  const run = useAction();
  const swing = useProject((project) => project.swing);
  const gesture = useRef('');
  return (
    <Slider
      label="Swing"
      layout="stacked"
      value={swing / 100}
      step={0.01}
      resetTo={0}
      onStart={() => (gesture.current = newId())}
      onMove={(share) => run(setSwing, Math.round(share * 100), gesture.current)}
    />
  );
}

function Setting({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View>
      <Label variant="caption">{title}</Label>
      {children}
    </View>
  );
}
