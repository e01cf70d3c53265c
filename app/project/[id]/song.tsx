import { SongScreen } from '@/src/components/song/SongScreen';

export default function SongRoute() {
  return <SongScreen />;
}
