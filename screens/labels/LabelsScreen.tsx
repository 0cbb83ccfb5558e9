import {
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/IconAction';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import {
  LoadingRegion,
  SkeletonBlock,
} from '../../components/states/skeletons';
import { StateMessage } from '../../components/states/StateMessage';
import { normalizeFields, type LabelFields } from '../../domain/labels/fields';
import { useAppSelector } from '../../store/hooks';
import { selectHasWriteFailed } from '../../store/storageStatus';
import { LabelForm } from './editor/LabelForm';
import { LayoutEditor } from './editor/LayoutEditor';
import { useLabelDraft } from './editor/useLabelDraft';
import { useLabelFont } from './editor/useLabelFont';
import { PrinterCard } from './printers/PrinterCard';
import { usePrinterReconnection } from './printers/usePrinterReconnection';
import { PrintBar } from './printing/PrintBar';
import { usePrintLabel } from './printing/usePrintLabel';

type LabelsParams = { prefill?: Partial<LabelFields> } | undefined;

export function LabelsScreen({
  route,
}: StaticScreenProps<LabelsParams>): ReactElement {
  const { t } = useTranslation();
  const navigation =
    useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Labels'>>();
  const { font, hasFailed, retry } = useLabelFont();
  const prefill = route.params?.prefill;
  const { draft, updateDraft, form } = useLabelDraft(prefill);
  // Route parameters outlive a session, and would fill the form again for the next account.
  useEffect(() => {
    if (prefill) {
      navigation.setParams({ prefill: undefined });
    }
  }, [navigation, prefill]);
  const hasSaveFailed = useAppSelector(state =>
    selectHasWriteFailed(state, 'labels'),
  );
  const print = usePrintLabel();
  usePrinterReconnection();

  const printCopies = (copies: number): Promise<void> =>
    form.handleSubmit(fields =>
      print({ content: { ...draft, fields: normalizeFields(fields) }, copies }),
    )();

  return (
    <Screen
      header={
        <BackHeader
          title={t('labels.title')}
          actions={
            <IconAction
              icon="time-outline"
              label={t('labels.history.title')}
              onPress={() => navigation.navigate('PrintHistory')}
              testID="open-print-history"
            />
          }
        />
      }
      footer={font && <PrintBar onPrint={printCopies} />}
      testID="labels-screen"
    >
      {font && (
        <ScrollContent>
          {hasSaveFailed && (
            <Notice
              tone="error"
              title={t('common.storageFailed')}
              testID="label-save-failed"
            />
          )}
          <PrinterCard paper={draft.settings.paper} />
          <LayoutEditor draft={draft} font={font} onUpdate={updateDraft} />
          <LabelForm form={form} font={font} />
        </ScrollContent>
      )}
      {!font && !hasFailed && (
        <LoadingRegion>
          <SkeletonBlock height={68} />
          <SkeletonBlock height={230} />
          <SkeletonBlock height={44} />
          <SkeletonBlock height={244} />
        </LoadingRegion>
      )}
      {hasFailed && (
        <StateMessage
          icon="alert-circle-outline"
          tone="error"
          title={t('states.errorTitle')}
          message={t('labels.fontUnreadable')}
          action={{ title: t('common.retry'), onPress: retry }}
          testID="label-font-error"
        />
      )}
    </Screen>
  );
}
