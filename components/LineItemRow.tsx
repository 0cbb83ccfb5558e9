import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatInteger, formatYuan } from '../domain/money';
import type { Spec } from '../domain/spec';
import { useFormatters } from '../hooks/useFormatters';
import { layout } from '../styles/layout';
import { spacing } from '../theme';
import { Amount } from './Amount';
import { AppText } from './AppText';
import { Thumbnail } from './RemoteImage';

interface LineItem extends Spec {
  varietyName: string;
  thumbnailUrl?: string | null;
  qty: number;
  priceFen: number;
}

/** A line of a request or an order, as a row of a `RowCard`. */
export function LineItemRow({ line }: { line: LineItem }): ReactElement {
  const styles = useStyles();
  const { formatSpec } = useFormatters();
  return (
    <View accessible style={[layout.row, styles.row]}>
      <Thumbnail path={line.thumbnailUrl} />
      <View style={layout.fill}>
        <AppText variant="subheading">{line.varietyName}</AppText>
        <AppText variant="caption" color="muted">
          {formatSpec(line)}
        </AppText>
        <View style={layout.spread}>
          <AppText variant="caption" color="muted">
            {formatInteger(line.qty)} × {formatYuan(line.priceFen)}
          </AppText>
          <Amount fen={line.qty * line.priceFen} />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles({ row: { paddingVertical: spacing.md } });
