import { makeStyles } from '@rneui/themed';
import { fonts, lightPalette, radii, spacing } from '../theme';

/** The paper is white and the print is black in both themes. */
export const paperColors = {
  paper: '#FFFFFF',
  ink: '#000000',
  placeholder: '#767676',
};

const OUTLINE = {
  borderWidth: 1,
  borderStyle: 'dashed',
  borderRadius: 3,
} as const;

export const useLabelStyles = makeStyles(({ colors }) => ({
  canvas: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  paper: {
    alignSelf: 'center',
    borderRadius: 6,
    backgroundColor: paperColors.paper,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.18)',
  },
  element: { position: 'absolute', left: 0, top: 0 },
  selection: {
    ...OUTLINE,
    borderColor: lightPalette.primary,
    backgroundColor: paperColors.paper,
    boxShadow: '0 6px 14px rgba(0, 0, 0, 0.22)',
  },
  overlap: { ...OUTLINE, borderColor: lightPalette.error },
  absolute: { position: 'absolute' },
  fieldRow: { paddingVertical: 2 },
  // Values align to this column: on Android, a right-aligned input stops its ScrollView from scrolling.
  fieldLabel: { width: '42%' },
  fieldValue: { fontFamily: fonts.heading },
  fieldFooter: { paddingBottom: spacing.sm },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  settingRow: { minHeight: 50, paddingVertical: spacing.sm },
  settingStepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  settingValue: { minWidth: 58, fontVariant: ['tabular-nums'] },
  headerButton: { paddingHorizontal: spacing.md },
  printerRow: { minHeight: 56, paddingVertical: spacing.md },
  progressTrack: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  progressValue: { height: '100%', backgroundColor: colors.primary },
}));
