import { createStyles, radius } from '../../styles';

export const useStyles = createStyles(colors => ({
  frame: { alignItems: 'center', justifyContent: 'center', width: '100%' },
  mask: { boxShadow: `0 2px 6px ${colors.pieceShadow}`, overflow: 'hidden' },
  disc: { borderRadius: '50%' },
  rectangle: { borderRadius: 3 },
  image: { position: 'absolute' },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  coin: {
    aspectRatio: 1,
    backgroundColor: colors.violetTint,
    borderColor: colors.violetBorder,
    borderRadius: radius.full,
  },
  banknote: {
    aspectRatio: 1.75,
    backgroundColor: colors.accentTint,
    borderColor: colors.accentBorder,
    borderRadius: radius.input,
  },
  medal: {
    aspectRatio: 1,
    backgroundColor: colors.pendingTint,
    borderColor: colors.pending,
    borderRadius: radius.full,
  },
}));
