import { makeStyles } from '@rneui/themed';
import { radii, spacing } from '../theme';

export const useOrderStyles = makeStyles(({ colors }) => ({
  paymentRow: { paddingVertical: spacing.md },
  paymentAmount: { marginLeft: 'auto' },
  dueStrip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.warningTint,
  },
}));
