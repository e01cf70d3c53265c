import { View } from 'react-native';

import { Label, Pills, TextField } from '@/src/components/controls';
import { categoriesFor } from '@/src/library/categories';
import { tagsProblem } from '@/src/library/names';
import type { RecordKind } from '@/src/library/records';
import { LIMITS } from '@/src/music/limits';

/** As typed. */
export interface Details {
  name: string;
  category: string;
  tags: string;
}

const nameProblem = (name: string) => (name.trim() ? undefined : 'Give it a name');

export function isComplete({ name, tags }: Details): boolean {
  return !nameProblem(name) && !tagsProblem(tags);
}

interface DetailsFieldsProps {
  kind: RecordKind;
  details: Details;
  /** The category that it had at first, which stays on offer. */
  usualCategory: string;
  focusesName?: boolean;
  onChange(details: Details): void;
  onSubmit(): void;
}

export function DetailsFields({ kind, details, usualCategory, focusesName, onChange, onSubmit }: DetailsFieldsProps) {
  const categories = usualCategory ? [...new Set([...categoriesFor(kind), usualCategory])] : [];
  return (
    <>
      <TextField
        label="Name"
        value={details.name}
        error={nameProblem(details.name)}
        maxLength={LIMITS.nameLength}
        autoFocus={focusesName}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={(name) => onChange({ ...details, name })}
        onSubmitEditing={onSubmit}
      />
      {categories.length > 0 && (
        <View>
          <Label variant="caption" tone="muted">
            Category
          </Label>
          <Pills
            wrap
            label="Category"
            options={categories.map((name) => ({ value: name, label: name }))}
            value={details.category}
            onChange={(category) => onChange({ ...details, category })}
          />
        </View>
      )}
      <TextField
        label="Tags"
        placeholder="warm, analog, live set"
        value={details.tags}
        error={tagsProblem(details.tags)}
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={(tags) => onChange({ ...details, tags })}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
