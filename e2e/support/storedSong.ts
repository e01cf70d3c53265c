import type { Page } from '@playwright/test';

import { audioPathsOf } from '@/src/project/lookup';
import type { Project } from '@/src/project/schema';
import type { FileStore } from '@/src/storage/fileStore';
import { projectPath, serializeProject } from '@/src/storage/projects';
import { readBytes } from '@/src/storage/wholeFiles';

/** Puts a project and its audio in the browser's store, as an earlier run would have left them, and opens a tab of it. */
export async function openStoredSong(
  page: Page,
  { project, files }: { project: Project; files: FileStore },
  tab: string,
) {
  const contents = new Map<string, Uint8Array>([[projectPath(project.id), Buffer.from(serializeProject(project))]]);
  for (const path of project.tracks.flatMap((track) => track.layers.flatMap(audioPathsOf))) {
    contents.set(path, (await readBytes(files, path))!);
  }
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto('/blank');
  for (const [path, bytes] of contents) {
    await page.evaluate(
      async ([folderName, name, base64]) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(folderName!, { create: true });
        const stream = await (await folder.getFileHandle(name!, { create: true })).createWritable();
        await stream.write(Uint8Array.from(atob(base64!), (letter) => letter.charCodeAt(0)));
        await stream.close();
      },
      [...path.split('/'), Buffer.from(bytes).toString('base64')],
    );
  }
  await page.goto(`/project/${project.id}/${tab}`);
}
