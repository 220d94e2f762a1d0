import { useState } from 'react';

/** The carousel's index, kept in range when photos are removed. */
export function usePhotoIndex(photoCount: number) {
  const [index, setIndex] = useState(0);
  return [Math.max(0, Math.min(index, photoCount - 1)), setIndex] as const;
}
