import { makeStyles } from '@rneui/themed';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../theme';
import { Card } from '../Card';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  style,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }, style]} />;
}

interface SkeletonCardsProps {
  count?: number;
  /** The size of the leading thumbnail; none when omitted. */
  imageSize?: number;
  lineCount?: number;
  /** Further blocks at the bottom of each card. */
  children?: ReactNode;
}

/** Cards with a title, a trailing value and lines of text. */
export function SkeletonCards({
  count = 5,
  imageSize,
  lineCount = 1,
  children,
}: SkeletonCardsProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {Array.from({ length: count }, (_card, cardIndex) => (
        <Card key={cardIndex}>
          <View style={layout.row}>
            {imageSize !== undefined && (
              <SkeletonBlock width={imageSize} height={imageSize} />
            )}
            <View style={styles.lines}>
              <View style={layout.spread}>
                <SkeletonBlock width="50%" />
                <SkeletonBlock width="20%" />
              </View>
              {Array.from({ length: lineCount }, (_line, lineIndex) => (
                <SkeletonBlock
                  key={lineIndex}
                  width={lineIndex % 2 === 0 ? '35%' : '60%'}
                />
              ))}
            </View>
          </View>
          {children}
        </Card>
      ))}
    </>
  );
}

/** Announces its skeletons to screen readers as one loading indicator. */
export function LoadingRegion({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[layout.contentWidth, layout.scrollContent, styles.region]}
      testID="loading"
    >
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: { borderRadius: radii.control, backgroundColor: colors.fill },
  lines: { flex: 1, gap: spacing.sm },
  region: { flex: 1, overflow: 'hidden' },
}));
