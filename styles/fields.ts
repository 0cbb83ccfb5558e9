import { makeStyles } from '@rneui/themed';
import { fonts, radii, sizes, spacing } from '../theme';

export const useFieldStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: 13,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.body,
    fontSize: 15,
    color: colors.text,
  },
}));
