import { themedStyles } from '../../styles/theme';
import { radius, space, TOUCH_TARGET } from '../../styles/tokens';

export const AVATAR_SIZE = 32;

export const useStyles = themedStyles((colors) => ({
  entry: { gap: space.xxs, paddingTop: space.xs },
  linked: { paddingBottom: space.xs, borderRadius: radius.card, backgroundColor: colors.infoFill },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent },
  line: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  sender: { paddingTop: space.sm },
  indented: { paddingLeft: AVATAR_SIZE + space.sm },
  theirs: { alignItems: 'flex-end', gap: space.xs },
  mine: { alignItems: 'flex-end', gap: space.xs, flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  myBubble: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  mentionsMe: { borderColor: colors.warning, backgroundColor: colors.warningFill },
  refused: { borderColor: colors.danger },
  wide: { flex: 1 },
  stamp: { justifyContent: 'flex-end' },
  quote: { paddingLeft: space.sm, borderLeftWidth: 3, borderLeftColor: colors.accent },
  deleted: { fontStyle: 'italic' },
}));
