import { makeStyles } from '@rneui/themed';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/layout';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({
  title,
  trailing,
}: SectionTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.spread, styles.title]}>
      <AppText variant="heading" role="heading" style={layout.shrink}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const useStyles = makeStyles({ title: { marginTop: spacing.xs } });
