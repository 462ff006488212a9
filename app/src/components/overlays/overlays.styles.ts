import { darkPalette } from '../../styles/palettes';
import { themedStyles } from '../../styles/theme';
import { radius, READABLE_WIDTH, space } from '../../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    maxHeight: '100%',
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  tall: { height: '100%' },
  heading: { paddingTop: space.md, paddingLeft: space.xl, paddingRight: space.sm },
  body: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.md },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.sm },
  toastStage: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  toastPlace: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  toast: {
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
