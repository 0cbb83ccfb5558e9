import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button, type ButtonProps } from '../Button';
import { FooterHint } from '../layout/FooterHint';

/** A button that calls the server: offline, it is disabled and says why. */
export function SubmitButton({
  disabled,
  ...buttonProps
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <>
      {isOffline && <FooterHint text={t('offline.actionUnavailable')} />}
      <Button disabled={disabled || isOffline} {...buttonProps} />
    </>
  );
}
