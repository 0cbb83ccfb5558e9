import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Stepper } from '../../../components/forms/Stepper';
import { FooterHint } from '../../../components/layout/FooterHint';
import { COPIES_RULE } from '../../../domain/labels/job';
import { findQuantityError } from '../../../domain/quantity';
import { layout } from '../../../styles/layout';
import { PrintProgress } from './PrintProgress';
import { useIsPrinting } from './usePrinterSession';

/** In points at the default text size. Below it, the full title does not fit beside the stepper. */
const MIN_WIDTH_FOR_FULL_TITLE = 375;

interface PrintBarProps {
  initialCopies?: number;
  onPrint(copies: number): void;
  /** The button's testID; the stepper adds `-copies`. */
  testID?: string;
}

/** The copies stepper and the Print button, or the progress of the running job. */
export function PrintBar({
  initialCopies = 1,
  onPrint,
  testID = 'print',
}: PrintBarProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [copies, setCopies] = useState<number | null>(initialCopies);
  if (useIsPrinting()) {
    return <PrintProgress />;
  }
  const isValid =
    copies !== null && findQuantityError(copies, COPIES_RULE) === null;
  const shortTitle = t('labels.print.shortAction');
  const fullTitle = isValid
    ? t('labels.print.action', { count: copies })
    : shortTitle;
  return (
    <>
      {!isValid && (
        <FooterHint text={t('labels.print.copiesError', { ...COPIES_RULE })} />
      )}
      <View style={layout.buttonRow}>
        <Stepper
          label={t('labels.print.copies')}
          value={copies}
          onChange={setCopies}
          rule={COPIES_RULE}
          testID={`${testID}-copies`}
        />
        <Button
          grow
          title={
            width / fontScale < MIN_WIDTH_FOR_FULL_TITLE
              ? shortTitle
              : fullTitle
          }
          accessibilityLabel={fullTitle}
          icon="print-outline"
          disabled={!isValid}
          onPress={() => isValid && onPrint(copies)}
          testID={testID}
        />
      </View>
    </>
  );
}
