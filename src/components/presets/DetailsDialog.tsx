import { useState } from 'react';

import { describeItem } from '@/src/actions/library/care';
import { attempt, Button, Dialog } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';
import type { LibraryEntry } from '@/src/library/entries';
import { parseTags } from '@/src/library/names';

import { DetailsFields, isComplete } from './DetailsFields';

export function DetailsDialog({ entry, onClose }: { entry: LibraryEntry; onClose(): void }) {
  const app = useApp();
  const [details, setDetails] = useState({ name: entry.name, category: entry.category, tags: entry.tags.join(', ') });
  const save = () =>
    attempt(async () => {
      if (!isComplete(details)) return;
      await describeItem(app, entry.id, { ...details, tags: parseTags(details.tags) });
      onClose();
    });
  const footer = <Button large kind="accent" title="Save" disabled={!isComplete(details)} onPress={save} />;
  return (
    <Dialog sticky title="Details" footer={footer} onClose={onClose}>
      <DetailsFields
        kind={entry.kind}
        usualCategory={entry.category}
        details={details}
        onChange={setDetails}
        onSubmit={save}
      />
    </Dialog>
  );
}
