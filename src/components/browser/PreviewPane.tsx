import { ActivityIndicator, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { setFavourite } from '@/src/actions/library/care';
import { playPreview, stopPreview } from '@/src/actions/library/listening';
import { attempt, Button, Label, RoundButton } from '@/src/components/controls';
import { useLibrary, usePreviewState } from '@/src/hooks/useLibrary';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { formatLength, type LibraryEntry } from '@/src/library/entries';

import { hear, load, startTrying } from './browse';
import { useVisit } from './browserView';
import { recoverEntries } from './entryMenu';
import { KIND_LOOKS } from './looks';
import { PadMap } from './PadMap';
import { PreviewWave } from './PreviewWave';
import { usePeaks, usePlayback } from './usePlayback';

/** What a row opens into: its waveform, a transport, and the ways to use it. */
export function PreviewPane({ entry }: { entry: LibraryEntry }) {
  const visit = useVisit();
  const { app } = visit;
  const { wide, short } = useWindowShape();
  const state = usePreviewState(entry);
  const preview = state?.status === 'ready' ? state.preview : undefined;
  const { isPlaying, position } = usePlayback(preview);
  const peaks = usePeaks(entry, preview);
  const isFavourite = useLibrary(({ favourites }) => favourites.includes(entry.id));

  const length = preview?.seconds ?? 0;
  const seconds = useDerivedValue(() => (isPlaying ? position.get() * length : -1));
  const { pads, wetFromSec } = preview?.note?.cues ?? {};
  const { color } = KIND_LOOKS[entry.kind];
  const height = wide ? 112 : short ? 64 : 84;
  const playFrom = (share: number) => attempt(() => playPreview(app, entry, share));

  return (
    <View testID="preview" className="gap-1 px-4 pb-2">
      <View className="flex-row gap-2" style={{ minHeight: height }}>
        {pads && <PadMap pads={pads} seconds={seconds} color={color} size={height} />}
        {preview ? (
          <PreviewWave
            {...{ peaks, color, position }}
            wetFrom={wetFromSec && wetFromSec / length}
            onScrub={() => stopPreview(app)}
            onSeek={playFrom}
          />
        ) : (
          <View className="flex-1 flex-row items-center justify-center gap-3 rounded-group bg-well px-4 py-2">
            {state?.status === 'failed' ? (
              <>
                <View className="flex-1">
                  <Label variant="callout" weight="semibold">
                    No preview
                  </Label>
                  <Label variant="caption" tone="muted">
                    {state.cause}
                  </Label>
                </View>
                <Button kind="tinted" icon="refresh" title="Retry" onPress={() => attempt(() => hear(visit, entry))} />
              </>
            ) : (
              <ActivityIndicator aria-label="Rendering the preview" />
            )}
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <View className="-ml-2 flex-1 flex-row items-center">
          <RoundButton
            kind="plain"
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause preview' : 'Play preview'}
            disabled={!preview}
            onPress={() => (isPlaying ? stopPreview(app) : playFrom(position.get()))}
          />
          <Label variant="caption" tone="muted" tabular numberOfLines={1}>
            {preview ? formatLength(length) : ''}
          </Label>
        </View>
        {entry.deletedAt ? (
          <Button
            kind="accent"
            icon="restore"
            title="Recover"
            onPress={() => attempt(() => recoverEntries(visit, [entry]))}
          />
        ) : (
          <>
            <RoundButton
              kind="plain"
              icon="star"
              label="Favourite"
              selected={isFavourite}
              onPress={() => attempt(() => setFavourite(app, [entry.id], !isFavourite))}
            />
            {entry.kind !== 'pattern' && app.document.isOpen && (
              <Button kind="tinted" title="Try" onPress={() => attempt(() => startTrying(visit, entry))} />
            )}
            <Button kind="accent" title="Load" onPress={() => attempt(() => load(visit, entry))} />
          </>
        )}
      </View>
    </View>
  );
}
