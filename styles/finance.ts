import { makeStyles } from '@rneui/themed';
import { radii, spacing } from '../theme';

export const useFinanceStyles = makeStyles(({ colors }) => ({
  balanceCard: {
    gap: spacing.md,
    padding: 18,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  balanceFigures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  balanceFigure: { flexGrow: 1, minWidth: '45%' },
  mainPlaceholder: { opacity: 0.2, marginVertical: 6 },
  placeholder: { opacity: 0.2, marginVertical: spacing.xs },

  // The entries of a month are separate list rows that together draw one card.
  ledgerList: { gap: 0, paddingTop: 0 },
  monthHeader: { paddingTop: spacing.sm, paddingBottom: 10 },
  entry: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstEntry: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastEntry: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  entryContent: { paddingVertical: spacing.md },
  // Stays at the right edge when it wraps to a line of its own.
  entryAmount: { marginLeft: 'auto' },
  entryDivider: { borderTopWidth: 1, borderColor: colors.border },
}));
