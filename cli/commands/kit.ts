import type { App } from '@/src/actions/app';
import { makeDrumSet } from '@/src/actions/library/drumFiles';
import { previewsSettled } from '@/src/actions/library/previews';
import { Refusal } from '@/src/music/refusal';
import { incomingFileAt } from '@/src/storage/fileStore.node';

export async function kitCommand(app: App, _home: string, [name, ...files]: string[]): Promise<{ id: string }> {
  if (name === undefined || files.length === 0) throw new Refusal('Usage: kit NAME FILE…');
  const { id } = await makeDrumSet(app, name, files.map(incomingFileAt));
  await previewsSettled(app);
  return { id };
}
