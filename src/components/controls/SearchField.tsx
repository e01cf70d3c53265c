import { TextInput, View } from 'react-native';

import { useColors } from '@/src/hooks/useColors';

import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { INPUT_TEXT } from './TextField';

interface SearchFieldProps {
  /** The placeholder too. */
  label?: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label = 'Search', value, onChangeText, autoFocus }: SearchFieldProps) {
  const { muted } = useColors();
  return (
    <View className="flex-row items-center gap-2 rounded-group bg-fill pl-3">
      <Icon name="search" size={20} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 text-ink web:placeholder:text-muted web:placeholder-shown:text-ink web:outline-none"
        style={INPUT_TEXT}
      />
      {value ? (
        <RoundButton icon="close" iconSize={18} kind="plain" label="Clear search" onPress={() => onChangeText('')} />
      ) : null}
    </View>
  );
}
