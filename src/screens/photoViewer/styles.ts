import { createStyles, radius, size, spacing } from '../../styles';

const TARGET_RING_DIAMETER = 18;

const fillParent = { inset: 0, position: 'absolute' } as const;
const atOrigin = { left: 0, position: 'absolute', top: 0 } as const;
const controlRow = {
  alignItems: 'center',
  flexDirection: 'row',
  gap: spacing.xs,
  pointerEvents: 'box-none',
} as const;

export const useStyles = createStyles(colors => ({
  screen: { backgroundColor: colors.black, flex: 1, overflow: 'hidden' },
  page: {
    ...fillParent,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  layer: { ...atOrigin, pointerEvents: 'none' },

  lensOverlay: { ...fillParent, overflow: 'hidden', pointerEvents: 'none' },
  lens: {
    ...atOrigin,
    borderRadius: radius.full,
    boxShadow: `0 6px 20px 4px ${colors.pieceShadow}`,
  },
  lensMask: {
    ...fillParent,
    alignItems: 'center',
    backgroundColor: colors.black,
    borderRadius: radius.full,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  lensRim: {
    ...fillParent,
    borderColor: colors.onStage,
    borderRadius: radius.full,
    borderWidth: 3,
  },
  targetRing: {
    borderColor: colors.onStage,
    borderRadius: radius.full,
    borderWidth: 2,
    boxShadow: `0 0 2px 1px ${colors.ink}`,
    height: TARGET_RING_DIAMETER,
    left: -TARGET_RING_DIAMETER / 2,
    position: 'absolute',
    top: -TARGET_RING_DIAMETER / 2,
    width: TARGET_RING_DIAMETER,
  },

  controls: { ...fillParent, gap: spacing.sm, pointerEvents: 'box-none' },
  statusBarScrim: {
    ...atOrigin,
    backgroundColor: colors.black,
    opacity: 0.6,
    pointerEvents: 'none',
    right: 0,
  },
  topBar: {
    ...controlRow,
    justifyContent: 'space-between',
    marginBottom: 'auto',
  },
  bottomBar: controlRow,
  cornerSlot: { pointerEvents: 'box-none', width: size.touchTarget },
  centerSlot: { ...controlRow, flex: 1, justifyContent: 'center' },
  controlBackground: {
    backgroundColor: colors.black,
    borderRadius: radius.full,
  },
  shrinkingControl: { flexShrink: 1 },
  counter: {
    backgroundColor: colors.black,
    borderRadius: radius.full,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    pointerEvents: 'none',
  },
  notice: { alignSelf: 'center', maxWidth: 440, width: '100%' },
  toggle: {
    alignItems: 'center',
    backgroundColor: colors.stageControl,
    borderRadius: radius.full,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: size.touchTarget,
  },
  labelledToggle: { minHeight: 48, paddingHorizontal: spacing.md },
  checkedToggle: { backgroundColor: colors.accent },
}));
