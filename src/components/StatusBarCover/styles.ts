import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  cover: {
    overflow: 'hidden',
    pointerEvents: 'none',
    position: 'absolute',
    width: '100%',
  },
  // The proportions of a header, so that the colours match its top edge.
  gradient: { aspectRatio: 2, width: '100%' },
});
