import { themedStyles } from '../../styles/theme';
import { foot, radius, space, TOUCH_TARGET } from '../../styles/tokens';
import { SHORTEST_MIN } from './dayPlan';

export const heightOf = (minutes: number) => (minutes / SHORTEST_MIN) * TOUCH_TARGET;

export const GUTTER = 52;

/** A busy day is wider, so that each of its entries stays large enough for a thumb. */
export const columnOf = (lanes: number) => ({
  flexGrow: lanes,
  flexShrink: 0,
  flexBasis: lanes * TOUCH_TARGET,
  minWidth: 0,
});

export const useStyles = themedStyles((colors) => ({
  sideways: { flexGrow: 1, backgroundColor: colors.card },
  head: { borderBottomWidth: 1, borderColor: colors.border },
  body: { paddingBottom: foot.room },
  gutter: { width: GUTTER },
  hour: { height: heightOf(60), borderTopWidth: 1, borderColor: colors.border },
  hourLabel: { padding: space.xxs, textAlign: 'right' },
  slot: { borderLeftWidth: 1 },
  block: { position: 'absolute' },
  chip: { justifyContent: 'flex-start', padding: space.xxs, paddingLeft: space.xs + space.xxs },
  clipped: { flexShrink: 1, overflow: 'hidden' },
  fill: {
    position: 'absolute',
    top: 1,
    left: 1,
    right: 1,
    bottom: 1,
    borderLeftWidth: 3,
    borderRadius: radius.control / 2,
  },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
