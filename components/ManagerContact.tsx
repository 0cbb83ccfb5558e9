import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPhoneNumber } from '../domain/phone';
import { useCallManagerAction } from '../hooks/useCallManagerAction';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session';
import { layout } from '../styles/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconAction } from './IconAction';
import { IconBadge } from './IconBadge';

/** The signed-in grower's manager, with a call button. */
export function ManagerContact(): ReactElement | null {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const callAction = useCallManagerAction();
  if (!user?.managerName && !user?.managerPhone) {
    return null;
  }
  return (
    <Card style={layout.row} testID="manager-contact">
      <IconBadge icon="person-outline" />
      <View accessible style={layout.fill}>
        <AppText variant="caption" color="muted">
          {t('common.yourManager')}
        </AppText>
        <AppText variant="subheading">
          {[user.managerName, formatPhoneNumber(user.managerPhone ?? '')]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      {callAction && (
        <IconAction
          icon="call-outline"
          variant="outlined"
          label={callAction.title}
          onPress={callAction.onPress}
          testID="manager-contact-call"
        />
      )}
    </Card>
  );
}
