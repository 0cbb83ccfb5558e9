import { makeStyles } from '@rneui/themed';
import { radii, sizes, spacing } from '../theme';

export const useOrderingStyles = makeStyles(({ colors }) => ({
  columns: { gap: spacing.md },
  shopCard: { padding: spacing.md, gap: 10 },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  summaryText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  description: { flexGrow: 1, flexShrink: 1 },
  price: { alignItems: 'flex-end' },
  rowAction: { minWidth: 72, paddingHorizontal: spacing.sm, gap: 2 },
  cartBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    marginVertical: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  cartLine: { gap: spacing.sm, paddingVertical: 14 },
  removeAction: { marginTop: -spacing.md, marginHorizontal: -spacing.md },
  months: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  submitAction: { flexGrow: 1 },
  total: { flexGrow: 1, flexShrink: 1 },
}));
