import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showToast } from '../../../components/toast';
import { useRequestPermission } from '../../../hooks/useRequestPermission';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { printLabel, type PrintRequest } from '../../../store/labelPrinting';
import { selectPrinter } from '../../../store/labels';
import { useReportProblem } from './useReportProblem';

/** Returns a function that prints on the selected printer and reports the outcome. */
export function usePrintLabel(): (request: PrintRequest) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const printer = useAppSelector(selectPrinter);
  const requestPermission = useRequestPermission('bluetooth');
  const reportProblem = useReportProblem();

  return async function print(request) {
    Keyboard.dismiss();
    if (!printer) {
      navigation.navigate('Printers');
      return;
    }
    if ((await requestPermission()) === 'cancelled') {
      return;
    }
    const retry = { label: t('common.retry'), onPress: () => print(request) };
    const outcome = await dispatch(printLabel(printer, request));
    switch (outcome.result) {
      case 'printed':
        showToast({
          message: t('labels.print.printed', { count: request.copies }),
        });
        break;
      case 'cancelled':
        showToast({ message: t('labels.print.cancelled') });
        break;
      case 'fault': {
        const cause = t(`labels.faults.${outcome.fault}`);
        // A printer that holds the whole job may resume it, and a retry would then print it twice.
        showToast(
          outcome.hasStarted
            ? { tone: 'error', message: t('labels.print.stopped', { cause }) }
            : { tone: 'error', message: cause, action: retry },
        );
        break;
      }
      case 'disconnectedWhilePrinting':
        showToast({
          tone: 'error',
          message: t('labels.print.stopped', {
            cause: t('labels.problems.disconnected.message'),
          }),
          action: retry,
        });
        break;
      case 'error':
        await reportProblem(outcome.code, retry.onPress);
        break;
      case 'fontUnreadable':
        showToast({
          tone: 'error',
          message: t('labels.fontUnreadable'),
          action: retry,
        });
        break;
      case 'busy':
        break;
    }
  };
}
