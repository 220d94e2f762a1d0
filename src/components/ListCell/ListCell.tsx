import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  ref?: Ref<View>;
}

/**
 * The cell of every FlashList. A layout event can arrive after the list has
 * shrunk, and FlashList then throws on the old index (Shopify/flash-list#2291).
 * This cell passes the event only to its current handler, while it is mounted.
 */
export function ListCell({ ref, style, children, onLayout }: Props) {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => handlerRef.current?.(event)}>
      {children}
    </View>
  );
}
