import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { readOwnPreset, restoreVersion } from '@/src/actions/library/save';
import { projectsUsing, type Usage } from '@/src/actions/library/usage';
import { attempt, Button, Dialog, Label, Row, showToast } from '@/src/components/controls';
import { showProject } from '@/src/components/shell/navigation';
import { useApp } from '@/src/hooks/useApp';
import type { LibraryEntry } from '@/src/library/entries';
import type { UserPreset } from '@/src/library/records';

const dateOf = (iso: string) => new Date(iso).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });

function Heading({ children }: { children: string }) {
  return (
    <Label role="heading" aria-level={2} variant="caption" weight="semibold" tone="muted" className="px-4">
      {children}
    </Label>
  );
}

/** The projects that use an item, and the earlier versions of a preset. */
export function InfoDialog({ entry, onClose }: { entry: LibraryEntry; onClose(): void }) {
  const app = useApp();
  const [usage, setUsage] = useState<Usage[]>();
  const [preset, setPreset] = useState<UserPreset>();
  useEffect(() => {
    void attempt(async () => {
      if (entry.revision && !entry.factory) setPreset(await readOwnPreset(app, entry.id));
      setUsage(await projectsUsing(app, entry));
    });
  }, [app, entry]);

  const restore = async (revision: number) => {
    await restoreVersion(app, entry.id, revision);
    showToast({ kind: 'success', headline: `Restored version ${revision}`, cause: 'The one it replaces is kept too.' });
  };
  const open = (projectId: string) => {
    onClose();
    showProject(projectId);
  };

  return (
    <Dialog title={entry.name} onClose={onClose}>
      <View className="-mx-4">
        <Heading>Used in</Heading>
        {!usage && <ActivityIndicator aria-label="Looking through projects" className="h-[52px]" />}
        {usage?.length === 0 && <Row tone="muted" title="No project uses it" />}
        {usage?.map(({ projectId, name, isBehind }) => (
          <Row
            key={projectId}
            icon="project"
            title={name}
            detail={isBehind ? 'Keeps an earlier version' : undefined}
            chevron
            onPress={() => open(projectId)}
          />
        ))}
      </View>
      {preset && (
        <View className="-mx-4">
          <Heading>Versions</Heading>
          <Row title={`Version ${preset.revision}`} detail={dateOf(preset.savedAt)} value="Current" />
          {preset.earlier.map(({ revision, savedAt }) => (
            <Row
              key={revision}
              title={`Version ${revision}`}
              detail={dateOf(savedAt)}
              trailing={
                <Button
                  kind="tinted"
                  title="Restore"
                  label={`Restore version ${revision}`}
                  className="mr-2"
                  onPress={() => attempt(() => restore(revision))}
                />
              }
            />
          ))}
        </View>
      )}
    </Dialog>
  );
}
