import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from './Sheet';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface Confirmation extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Asks a question in a sheet. iOS shows one modal at a time, so close any other sheet first. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (confirm === null) {
    throw new Error('useConfirm was called outside ConfirmProvider');
  }
  return confirm;
}

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setConfirmation({ ...options, resolve })),
    [],
  );

  // A question that is replaced, or whose account signs out, counts as declined.
  useEffect(() => () => confirmation?.resolve(false), [confirmation]);
  const userId = useAppSelector(selectUserId);
  useEffect(() => setConfirmation(undefined), [userId]);

  const resolveConfirmation = (isConfirmed: boolean): void => {
    setConfirmation(undefined);
    confirmation?.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {confirmation && (
        <Sheet
          visible
          title={confirmation.title}
          onClose={() => resolveConfirmation(false)}
          testID="confirm-sheet"
          footer={
            <>
              <Button
                title={confirmation.confirmLabel}
                variant={confirmation.destructive ? 'destructive' : 'primary'}
                onPress={() => resolveConfirmation(true)}
                testID="confirm-accept"
              />
              <Button
                title={confirmation.cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={() => resolveConfirmation(false)}
                testID="confirm-cancel"
              />
            </>
          }
        >
          <AppText color="muted">{confirmation.message}</AppText>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
