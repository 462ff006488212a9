import { darkPalette } from '../../styles/palettes';
import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: 720,
    maxHeight: '90%',
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  tall: { height: '90%' },
  heading: { paddingTop: space.md, paddingLeft: space.xl, paddingRight: space.sm },
  body: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.md },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.sm },
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: darkPalette.mutedFill,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  toastText: { paddingVertical: space.md },
}));
