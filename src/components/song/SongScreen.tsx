import { useState } from 'react';
import { useStore } from 'zustand';

import { songEditor } from '@/src/actions/song/songEditor';
import { attempt, ToolStrip, type MenuItem } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import type { Project } from '@/src/project/schema';

import { EditorBars } from '../canvas/EditorBars';
import { useCanvas } from '../canvas/useCanvas';
import { ExportDialog } from '../export/ExportDialog';
import { ProjectFrame } from '../shell/ProjectFrame';
import { SongCanvas } from './SongCanvas';
import { songCommands } from './songCommands';
import { SongPanel } from './SongPanel';
import { createSongPreview, type SongEditing } from './songTools';

export function SongScreen() {
  const app = useApp();
  const project = useProject((whole) => whole);
  const canvas = useCanvas();
  const [editing] = useState((): SongEditing => ({ app, viewport: canvas.viewport, preview: createSongPreview() }));
  const [isExporting, setExporting] = useState(false);
  const menu: MenuItem[] = [{ label: 'Export audio', icon: 'export', onPress: () => setExporting(true) }];

  return (
    <ProjectFrame tab="song" menu={menu}>
      <SongCanvas canvas={canvas} editing={editing} project={project} />
      <EditorBars
        canvas={canvas}
        panel={<SongPanel editing={editing} project={project} onExport={() => setExporting(true)} />}
        tools={<SongToolStrip editing={editing} project={project} />}
      />
      {isExporting && (
        <ExportDialog visible selection={songEditor(app).getState().range} onClose={() => setExporting(false)} />
      )}
    </ProjectFrame>
  );
}

function SongToolStrip({ editing, project }: { editing: SongEditing; project: Project }) {
  const commands = songCommands(editing, project, useStore(songEditor(editing.app)));
  return (
    <ToolStrip
      tools={commands.map((command) => ({ ...command, id: command.label }))}
      onSelect={(id) => attempt(() => commands.find((command) => command.label === id)?.run())}
    />
  );
}
