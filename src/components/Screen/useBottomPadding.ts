import { createContext, useContext } from 'react';

/** The height of the home indicator where content scrolls under it, else 0. */
export const BottomInsetContext = createContext(0);

/** The style that ends scrolling content `padding` above that inset. */
export function useBottomPadding(padding: number) {
  return { paddingBottom: padding + useContext(BottomInsetContext) };
}
