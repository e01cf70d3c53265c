import { useLocalSearchParams } from 'expo-router';

import { PartScreen } from '@/src/components/part/PartScreen';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { useProject } from '@/src/hooks/useProject';

export default function PartRoute() {
  const trackIndex = Number(useLocalSearchParams<{ track: string }>().track);
  const exists = useProject(({ tracks }) => trackIndex in tracks);
  return exists ? <PartScreen trackIndex={trackIndex} /> : <NotFoundScreen />;
}
