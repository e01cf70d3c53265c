import { View } from 'react-native';
import { useStore } from 'zustand';

import { exportState, type ExportJob } from '@/src/actions/export/exportJob';
import { Icon, Label, ProgressBar } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';

export function ExportProgress() {
  const percent = useStore(exportState(useApp()), ({ job }) => Math.floor(100 * (job?.progress ?? 0)));
  return (
    <View className="gap-3 py-2">
      <Label variant="counter" tabular className="text-center">
        {percent}%
      </Label>
      <ProgressBar label="Export progress" value={percent / 100} />
    </View>
  );
}

export function ExportedFiles({ job }: { job: ExportJob }) {
  return (
    <>
      {job.warnings.map((warning) => (
        <View key={warning} role="alert" className="flex-row gap-2 rounded-group bg-fill p-3">
          <Icon name="warning" size={20} tone="danger" />
          <Label variant="caption" className="flex-1">
            {warning}
          </Label>
        </View>
      ))}
      {job.outputPaths.map((path) => (
        <View key={path} className="flex-row items-center gap-2">
          <Icon name="sample" size={20} tone="accent" />
          <Label variant="callout" numberOfLines={1} className="flex-1">
            {path.split('/').at(-1)}
          </Label>
        </View>
      ))}
    </>
  );
}
