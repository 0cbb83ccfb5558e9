import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { StateMessage } from './StateMessage';

/** Replaces the navigator after a render error. The store survives the reload. */
export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="crash-screen">
      <ScrollContent>
        <StateMessage
          icon="leaf-outline"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
          action={{
            title: t('states.crashAction'),
            onPress: resetErrorBoundary,
          }}
          testID="crash"
        />
      </ScrollContent>
    </Screen>
  );
}
