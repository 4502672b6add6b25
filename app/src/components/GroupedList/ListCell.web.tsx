import { type RefObject, useEffect, useEffectEvent } from 'react';
import {
  type LayoutChangeEvent,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

interface Props extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

export function ListCell({ index, style, onLayout, ref, ...props }: Props) {
  // The list needs only a cell's size. View's onLayout also climbs the whole page for its position.
  const reportSize = useEffectEvent((layout: DOMRectReadOnly) =>
    onLayout?.({ nativeEvent: { layout } } as unknown as LayoutChangeEvent),
  );
  useEffect(() => {
    const cell = ref.current as unknown as HTMLElement;
    cell.parentElement?.style.setProperty('reading-flow', 'source-order');
    const observer = new ResizeObserver(entries =>
      entries.forEach(({ contentRect }) => reportSize(contentRect)),
    );
    observer.observe(cell);
    return () => observer.disconnect();
  }, [ref]);

  // Recycled cells lie in the page in any order. This gives Tab and screen readers the one on screen.
  const order = { readingOrder: String(index) } as ViewStyle;
  return <View {...props} ref={ref} style={[style, order]} />;
}
