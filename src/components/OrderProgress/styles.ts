import { createStyles, radius, spacing } from '../../styles';

const MARKER_SIZE = 28;
const CONNECTOR_HEIGHT = 4;

export const useStyles = createStyles(colors => ({
  card: { gap: spacing.md },
  steps: { flexDirection: 'row' },
  step: { alignItems: 'center', flex: 1, gap: spacing.xxs },
  marker: {
    alignItems: 'center',
    backgroundColor: colors.controlBorder,
    borderRadius: radius.full,
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
  // Spans from the previous step's marker to this one's.
  connector: {
    backgroundColor: colors.controlBorder,
    borderRadius: radius.full,
    height: CONNECTOR_HEIGHT,
    left: '-50%',
    marginHorizontal: MARKER_SIZE / 2 + spacing.xxs,
    position: 'absolute',
    right: '50%',
    top: (MARKER_SIZE - CONNECTOR_HEIGHT) / 2,
  },
  reached: { backgroundColor: colors.accent },
}));
