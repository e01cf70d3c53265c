import type { Page } from '@playwright/test';

import type { Project } from '@/src/project/schema';

/** Writes any text as a project's file, and reloads so that the list shows it. */
export async function storeProject(page: Page, id: string, content: string) {
  await page.goto('/');
  await page.evaluate(
    async ([name, text]) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('projects', { create: true });
      const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await file.write(text);
      await file.close();
    },
    [`${id}.json`, content],
  );
  await page.reload();
}

/** Puts a project in the browser's storage, and opens it from the list. */
export async function openStoredProject(page: Page, project: Project): Promise<void> {
  await storeProject(page, project.id, JSON.stringify(project));
  await page.getByTestId('project-row').tap();
  await page.getByTestId('cell-0-0').waitFor();
}
