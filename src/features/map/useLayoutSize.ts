import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../domain/map/projection';

/** Returns a view's size, undefined until it is laid out, and its `onLayout`. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size>();
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen can be laid out empty, which must not reset its map.
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : { width, height },
      );
    }
  }, []);
  return { size, onLayout };
}
