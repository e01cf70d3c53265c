import { useMemo, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { exportState, isRunning } from '@/src/actions/export/exportJob';
import { DEFAULT_EXPORT, planExport, type ExportOptions, type ExportPlan } from '@/src/actions/export/exportPlan';
import { cancelExport, dismissExport, exportAndShare, shareExport } from '@/src/actions/export/exportSong';
import type { BitDepth } from '@/src/audio/audioEngine';
import { Button, Dialog, Label, Segmented, SwitchRow, type Option } from '@/src/components/controls';
import { useAction, useApp } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { Refusal } from '@/src/music/refusal';
import { barOfTick } from '@/src/music/time';
import type { TickRange } from '@/src/project/edits/spans';

import { ExportedFiles, ExportProgress } from './ExportStatus';

interface ExportDialogProps {
  visible: boolean;
  /** The range selected on the timeline, if any. */
  selection?: TickRange;
  onClose: () => void;
}

const MODES: Option<ExportOptions['mode']>[] = [
  { value: 'master', label: 'Master' },
  { value: 'stems', label: 'Stems' },
];

const BIT_DEPTHS: Option<BitDepth>[] = [16, 24, 32].map((bits) => ({ value: bits as BitDepth, label: `${bits} bit` }));

const HINTS = {
  master: 'The whole mix in one file.',
  stems: 'A file for each track, before master effects.',
  16: 'Dithered, for listening.',
  24: 'For mixing and mastering.',
  32: 'Floating point, which never clips.',
};

export function ExportDialog({ visible, ...props }: ExportDialogProps) {
  return visible ? <OpenExportDialog {...props} /> : null;
}

function OpenExportDialog({ selection, onClose }: Omit<ExportDialogProps, 'visible'>) {
  const app = useApp();
  const run = useAction();
  const project = useProject((open) => open);
  const [options, setOptions] = useState<ExportOptions>({ ...DEFAULT_EXPORT, range: selection });
  const running = useStore(exportState(app), ({ job }) => isRunning(job));
  const ended = useStore(exportState(app), ({ job }) => (isRunning(job) ? undefined : job));
  const plan = useMemo(() => planExport(project, options), [project, options]);
  const choose = (changes: Partial<ExportOptions>) => setOptions({ ...options, ...changes });
  const close = () => {
    cancelExport(app);
    dismissExport(app);
    onClose();
  };

  if (running) {
    const cancel = <Button large title="Cancel" testID="export-cancel" onPress={() => cancelExport(app)} />;
    return (
      <Dialog title="Exporting" sticky onClose={close} footer={cancel}>
        <ExportProgress />
      </Dialog>
    );
  }

  if (ended?.state === 'done') {
    const buttons = (
      <>
        <Button large kind="tinted" icon="share" title="Share again" onPress={() => run(shareExport, ended)} />
        <Button large kind="accent" title="Done" onPress={close} />
      </>
    );
    return (
      <Dialog title="Exported" onClose={close} footer={buttons}>
        <ExportedFiles job={ended} />
      </Dialog>
    );
  }

  const ranges = [
    { value: undefined, label: 'Whole song' },
    {
      value: selection ?? null,
      label: selection ? barsLabel(selection, project.timeSig) : 'Selection',
      disabled: !selection,
    },
  ];
  const problem = plan instanceof Refusal ? plan : ended?.failure;
  const footer = (
    <>
      <Label
        variant="caption"
        tone={problem ? 'danger' : 'muted'}
        role={problem && 'alert'}
        className="text-center"
        tabular
      >
        {problem ? describeProblem(problem) : describePlan(plan as ExportPlan)}
      </Label>
      <Button
        large
        kind="accent"
        icon="share"
        title="Export"
        testID="export-start"
        disabled={plan instanceof Refusal}
        onPress={() => run(exportAndShare, options)}
      />
    </>
  );
  return (
    <Dialog title="Export audio" onClose={close} footer={footer}>
      <Choice hint={HINTS[options.mode]}>
        <Segmented label="Files" options={MODES} value={options.mode} onChange={(mode) => choose({ mode })} />
      </Choice>
      <Choice hint={HINTS[options.bitDepth]}>
        <Segmented
          label="Bit depth"
          options={BIT_DEPTHS}
          value={options.bitDepth}
          onChange={(bitDepth) => choose({ bitDepth })}
        />
      </Choice>
      <Choice hint={selection ? undefined : 'Select bars on the timeline to export a part.'}>
        <Segmented
          label="Range"
          options={ranges}
          value={options.range}
          onChange={(range) => choose({ range: range ?? undefined })}
        />
      </Choice>
      <View className="-mx-4">
        <SwitchRow
          title="Let it ring out"
          detail="Turn off for an exact loop."
          value={options.tail}
          onChange={(tail) => choose({ tail })}
        />
      </View>
    </Dialog>
  );
}

function Choice({ hint, children }: PropsWithChildren<{ hint?: string }>) {
  return (
    <View>
      {children}
      {hint ? (
        <Label variant="caption" tone="muted" className="px-1">
          {hint}
        </Label>
      ) : null}
    </View>
  );
}

function barsLabel({ startTick, endTick }: TickRange, timeSig: string): string {
  const first = Math.floor(barOfTick(startTick, timeSig));
  const last = Math.ceil(barOfTick(endTick, timeSig)) - 1;
  return first === last ? `Bar ${first}` : `Bars ${first}–${last}`;
}

function describeProblem(problem: Error): string {
  return problem instanceof Refusal && problem.detail ? `${problem.message}. ${problem.detail}` : problem.message;
}

function describePlan({ files, seconds, bytes }: ExportPlan): string {
  const whole = Math.round(seconds);
  const length = `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
  const count = files.length === 1 ? '1 WAV file' : `${files.length} WAV files`;
  return `${count} · ${length} · about ${Math.max(1, Math.round(bytes / 1e6))} MB`;
}
