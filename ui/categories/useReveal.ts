// Scrolls parts of a form into sight, and keeps them there while the keyboard or a message moves things.
import { type RefObject, useMemo, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { space } from '../../theme';

const MARGIN_PT = space.sm;

export interface Reveal {
  /** The ref that gives a part its name. */
  partRef(name: string): (view: View | null) => void;
  /** Where they do not all fit, a later part goes before an earlier one. */
  show(...names: string[]): void;
  /** Stops keeping the part in sight. */
  release(name: string): void;
}

interface RevealingScroll {
  reveal: Reveal;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the one view that fills the scroll view. */
  contentRef: RefObject<View | null>;
}

function spanOf(part: View, content: View): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    part.measureLayout(content, (_left, top, _width, height) =>
      resolve({ top: top - MARGIN_PT, bottom: top + height + MARGIN_PT }),
    ),
  );
}

export function useReveal(): RevealingScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const parts = useRef(new Map<string, View | null>());
  const viewport = useRef({ top: 0, height: 0 });
  const shown = useRef<string[]>([]);

  return useMemo(() => {
    async function scrollToShown(): Promise<void> {
      let y = viewport.current.top;
      for (const name of shown.current) {
        const part = parts.current.get(name);
        if (!part || !contentRef.current) continue;
        const { top, bottom } = await spanOf(part, contentRef.current);
        y = Math.min(top, Math.max(bottom - viewport.current.height, y));
      }
      if (y !== viewport.current.top) scrollRef.current?.scrollTo({ y });
    }
    function letGo(): void {
      shown.current = [];
    }
    return {
      contentRef,
      scrollProps: {
        ref: scrollRef,
        scrollEventThrottle: 16,
        onScroll({ nativeEvent }) {
          viewport.current.top = nativeEvent.contentOffset.y;
        },
        onLayout({ nativeEvent }) {
          viewport.current.height = nativeEvent.layout.height;
          void scrollToShown();
        },
        onContentSizeChange: scrollToShown,
        onTouchStart: letGo,
      },
      reveal: {
        partRef: (name) => (view) => void parts.current.set(name, view),
        show(...names) {
          shown.current = names;
          void scrollToShown();
        },
        release(name) {
          if (shown.current.includes(name)) letGo();
        },
      },
    };
  }, []);
}
