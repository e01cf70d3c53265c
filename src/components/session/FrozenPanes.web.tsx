import type { FrozenPanesProps } from './FrozenPanes';

/** A browser scrolls diagonally, and pins the bars itself. */
export function FrozenPanes({ top, left, bottom, leftWidth, scrollEnabled, onScroll, children }: FrozenPanesProps) {
  return (
    <div
      data-testid="grid-scroller"
      onScroll={onScroll}
      className={`absolute inset-0 isolate overscroll-none [scrollbar-width:none] ${scrollEnabled ? 'overflow-auto' : 'overflow-hidden'}`}
      // What the keyboard brings into view must clear the bars.
      style={{ scrollPadding: `48px 0 48px ${leftWidth}px` }}
    >
      <div className="flex min-h-full w-max flex-col">
        <div className="sticky top-0 z-20 bg-page" style={{ paddingLeft: leftWidth }}>
          {top}
        </div>
        <div className="flex grow">
          <div className="sticky left-0 z-10 bg-page">{left}</div>
          {children}
        </div>
        <div className="sticky bottom-0 z-20 bg-page" style={{ paddingLeft: leftWidth }}>
          {bottom}
        </div>
      </div>
    </div>
  );
}
