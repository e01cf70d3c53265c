import { useEffect, useState } from 'react';

import type { App } from '@/src/actions/app';
import type { NamedFile } from '@/src/audio/files/storedFiles';
import { useApp } from '@/src/hooks/useApp';

/** What `read` makes of a stored file, or the message of its failure. Both are absent while it loads. */
export function useFileData<T>({ name, filePath }: NamedFile, read: (app: App, file: NamedFile) => Promise<T>) {
  const app = useApp();
  const [result, setResult] = useState<{ filePath?: string; data?: T; problem?: string }>({});
  useEffect(() => {
    let wanted = true;
    read(app, { name, filePath }).then(
      (data) => wanted && setResult({ filePath, data }),
      (error: Error) => wanted && setResult({ filePath, problem: error.message }),
    );
    return () => void (wanted = false);
  }, [app, name, filePath, read]);
  return result.filePath === filePath ? result : {};
}
