import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

const TOGGLE_SIZE = 52;

export const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, gap: space.lg, padding: space.md },
  tile: { flex: 1, borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.header },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
  labels: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
  toggle: {
    width: TOGGLE_SIZE,
    height: TOGGLE_SIZE,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
  toggleOff: { backgroundColor: colors.dangerFill },
}));
