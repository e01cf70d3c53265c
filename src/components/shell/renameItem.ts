import { askText, type MenuItem } from '@/src/components/controls';
import { LIMITS } from '@/src/music/limits';

/** A menu's Rename row. */
export function renameItem(title: string, initial: string, rename: (name: string) => unknown): MenuItem {
  const onPress = async () => {
    const name = await askText({ title, initial, maxLength: LIMITS.nameLength });
    if (name !== null) await rename(name);
  };
  return { label: 'Rename', icon: 'rename', onPress };
}
