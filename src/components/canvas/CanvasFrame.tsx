import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { Playhead, stepping } from '@/src/components/controls';
import { useSize, type Size } from '@/src/hooks/useSize';
import { ticksPerBar } from '@/src/music/time';

import { Pane, type PaneContent } from './Pane';
import { useArea, type Canvas } from './useCanvas';
import type { ViewportPlan } from './viewport';

interface CanvasFrameProps {
  canvas: Canvas;
  /** Starts the test ids of its panes: `<name>-canvas`, `<name>-ruler` and `<name>-footer`. */
  name: string;
  timeSig: string;
  /** Called again whenever its identity or the size changes. */
  plan: (size: Size) => ViewportPlan;
  /** Negative hides the playhead. */
  playheadTick: Readonly<SharedValue<number>>;
  corner?: ReactNode;
  ruler: PaneContent & { height: number };
  gutter: PaneContent & { width: number };
  body: PaneContent;
  footer?: PaneContent & { height: number; corner: ReactNode };
  /** Lies over the body, and does not scroll. */
  children?: ReactNode;
}

/** A ruler, a gutter and a body that scroll together, with the playhead over them. */
export function CanvasFrame(props: CanvasFrameProps) {
  const { canvas, name, timeSig, plan, playheadTick, corner, ruler, gutter, body, footer, children } = props;
  const { viewport, pose } = canvas;
  const [size, onLayout] = useSize();
  const { width } = size;
  useLayoutEffect(() => {
    if (size.width > 0) viewport.resize(size.width, size.height, plan(size));
  }, [viewport, size, plan]);
  const playhead = useDerivedValue(() => {
    const share = (playheadTick.get() * pose.get().scaleX - pose.get().x) / Math.max(1, width);
    return playheadTick.get() < 0 || share > 1 ? -1 : share;
  });

  return (
    <View className="flex-1 overflow-hidden">
      <View className="flex-row border-b border-hairline" style={{ height: ruler.height + 1 }}>
        <View className="justify-center" style={{ width: gutter.width }}>
          <BarPager canvas={canvas} timeSig={timeSig} />
          {corner}
        </View>
        <Pane
          canvas={canvas}
          scrolls="time"
          tool={ruler.tool}
          draw={ruler.draw}
          testID={`${name}-ruler`}
          className="flex-1"
        />
      </View>
      <View className="flex-1 flex-row">
        <Pane canvas={canvas} scrolls="rows" tool={gutter.tool} draw={gutter.draw} style={{ width: gutter.width }} />
        <View className="flex-1" onLayout={onLayout}>
          <Pane canvas={canvas} scrolls="both" {...body} testID={`${name}-canvas`} className="flex-1" />
          {children}
        </View>
      </View>
      {footer && (
        <View className="flex-row border-t border-hairline" style={{ height: footer.height + 1 }}>
          <View style={{ width: gutter.width }}>{footer.corner}</View>
          <Pane
            canvas={canvas}
            scrolls="time"
            tool={footer.tool}
            draw={footer.draw}
            testID={`${name}-footer`}
            className="flex-1"
          />
        </View>
      )}
      <View
        className="pointer-events-none absolute bottom-0 right-0"
        style={{ left: gutter.width, top: ruler.height - 8 }}
      >
        <Playhead position={playhead} width={width} />
      </View>
    </View>
  );
}

/** Lets screen readers and keyboards scroll through the bars. */
function BarPager({ canvas, timeSig }: Pick<CanvasFrameProps, 'canvas' | 'timeSig'>) {
  const { viewport } = canvas;
  const time = useArea(canvas, 'rested')?.time;
  const barTicks = ticksPerBar(timeSig);
  const bar = time ? Math.round(time.from / time.scale / barTicks) + 1 : 1;
  return (
    <View
      {...stepping((steps) =>
        viewport.scrollBy(steps * Math.min(viewport.time.size, barTicks * viewport.time.scale), 0),
      )}
      aria-label="First bar in view"
      aria-valuemin={1}
      aria-valuemax={Math.max(bar, Math.ceil(viewport.time.limits.length / barTicks))}
      aria-valuenow={bar}
      className="pointer-events-none absolute inset-0"
    />
  );
}
