import { useLocalSearchParams } from 'expo-router';

import { PatternScreen } from '@/src/components/pattern/PatternScreen';

export default function ClipRoute() {
  const { clipId } = useLocalSearchParams<{ clipId: string }>();
  return <PatternScreen clipId={clipId} />;
}
