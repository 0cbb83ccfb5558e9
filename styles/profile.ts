import { makeStyles } from '@rneui/themed';
import { spacing } from '../theme';

export const useProfileStyles = makeStyles({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  visitorCard: { alignItems: 'center', paddingTop: spacing.xl },
  signInButton: { alignSelf: 'stretch', marginTop: spacing.sm },
});
