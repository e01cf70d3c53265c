import type { IconName } from './icons';
import { showMenu, type Menu } from './prompts';
import { RoundButton } from './RoundButton';

export interface MenuButtonProps extends Menu {
  label: string;
  icon?: IconName;
  kind?: 'fill' | 'plain';
  testID?: string;
}

export function MenuButton({ label, icon = 'more', kind, testID, ...menu }: MenuButtonProps) {
  return <RoundButton icon={icon} label={label} kind={kind} testID={testID} onPress={() => showMenu(menu)} />;
}
