import { TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '@/src/hooks/useColors';
import { WEIGHTS } from '@/src/theme/typeface';

import { Label } from './Label';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose dialog title already names it. */
  hideLabel?: boolean;
  error?: string;
}

export const INPUT_TEXT = { ...WEIGHTS.regular, fontSize: 16 };

export function TextField({ label, hideLabel, error, ...input }: TextFieldProps) {
  const { muted } = useColors();
  return (
    <View className="gap-1">
      {!hideLabel && (
        <Label variant="caption" tone="muted">
          {label}
        </Label>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoCorrect={false}
        placeholderTextColor={muted}
        {...input}
        className="min-h-11 rounded-group bg-fill px-3 text-ink web:placeholder:text-muted web:placeholder-shown:text-ink web:outline-accent"
        style={INPUT_TEXT}
      />
      {error ? (
        <Label role="alert" variant="caption" tone="danger">
          {error}
        </Label>
      ) : null}
    </View>
  );
}
