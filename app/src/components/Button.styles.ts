import { brandPalette } from '../styles/palettes';
import { themedStyles } from '../styles/theme';
import { radius, space } from '../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: colors === brandPalette ? radius.pill : radius.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.accentFill },
  danger: { backgroundColor: colors.dangerFill },
  plain: {},
  grow: { flex: 1 },
  iconOnly: { alignItems: 'center' },
  corner: { position: 'absolute', top: space.xxs, right: 0 },
  floating: {
    position: 'absolute',
    right: space.xl,
    width: 56,
    height: 56,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.attention,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
}));
