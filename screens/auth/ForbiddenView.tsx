import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StateMessage } from '../../components/states/StateMessage';
import { useCallManagerAction } from '../../hooks/useCallManagerAction';

export function ForbiddenView({
  isTabRoot,
}: {
  isTabRoot: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const callAction = useCallManagerAction();
  return (
    <Screen
      header={!isTabRoot && <BackHeader title={t('appName')} />}
      testID="forbidden-screen"
    >
      <ScrollContent>
        <StateMessage
          icon="lock-closed-outline"
          title={t('states.forbiddenTitle')}
          message={t('states.forbiddenMessage')}
          action={callAction}
        />
      </ScrollContent>
    </Screen>
  );
}
