import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../styles/layout';

interface PrinterSummaryProps {
  name: string;
  detail: string;
  trailing: ReactNode;
}

export function PrinterSummary({
  name,
  detail,
  trailing,
}: PrinterSummaryProps): ReactElement {
  return (
    <View style={layout.row}>
      <Icon name="bluetooth" size={21} />
      <View style={[layout.fill, layout.spread]}>
        <View style={layout.shrink}>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        </View>
        {trailing}
      </View>
    </View>
  );
}
