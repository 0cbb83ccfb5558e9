import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';

/** Theme-independent layout shared by all screens. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  /** A label and a value on one line, or on two when they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  /** Buttons that share a line equally and stack when they do not fit. */
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  /** The page margin, with the width capped on tablets. */
  contentWidth: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
