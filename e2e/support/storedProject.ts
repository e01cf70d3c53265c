import type { Page } from '@playwright/test';

import type { Project } from '@/src/project/schema';

/** Puts a project in the browser's storage, and opens it from the list. */
export async function openStoredProject(page: Page, project: Project): Promise<void> {
  await page.goto('/');
  await page.evaluate(
    async ([name, text]) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('projects', { create: true });
      const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await file.write(text);
      await file.close();
    },
    [`${project.id}.json`, JSON.stringify(project)],
  );
  await page.reload();
  await page.getByTestId('project-row').tap();
  await page.getByTestId('cell-0-0').waitFor();
}
