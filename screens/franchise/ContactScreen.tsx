import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { QueryContent } from '../../components/states/QueryContent';
import {
  SkeletonBlock,
  SkeletonCards,
} from '../../components/states/skeletons';
import { StateMessage } from '../../components/states/StateMessage';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useGetContactQuery } from '../../services/api/endpoints/franchise';
import { toApiError } from '../../services/api/errors';
import { layout } from '../../styles/layout';
import { AddressCard } from './AddressCard';
import { WeChatCard } from './WeChatCard';

export function ContactScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetContactQuery();
  return (
    <Screen
      header={<BackHeader title={t('franchise.contact.title')} />}
      savedAt={query.fulfilledTimeStamp}
      testID="contact-screen"
    >
      {toApiError(query.error).code === 'notFound' ? (
        <ScrollContent>
          <StateMessage
            icon="call-outline"
            title={t('franchise.contact.emptyTitle')}
            message={t('franchise.contact.emptyMessage')}
            action={{
              title: t('franchise.join.title'),
              onPress: () => navigation.navigate('Join'),
            }}
            testID="contact-empty"
          />
        </ScrollContent>
      ) : (
        <QueryContent
          query={query}
          skeleton={
            <>
              <SkeletonCards count={1} imageSize={40} />
              <SkeletonBlock height={290} />
              <SkeletonCards count={1} imageSize={112} lineCount={3} />
            </>
          }
        >
          {contact => (
            <>
              <PhoneCard phoneText={contact.phoneText} />
              <AddressCard contact={contact} />
              {contact.wechatQrUrl ? (
                <WeChatCard qrPath={contact.wechatQrUrl} />
              ) : null}
            </>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}

function PhoneCard({ phoneText }: { phoneText: string }): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <Card
      onPress={() => callPhone(phoneText)}
      accessibilityLabel={t('franchise.contact.call', { phone: phoneText })}
      style={layout.row}
      testID="contact-call"
    >
      <IconBadge icon="call-outline" />
      <View style={layout.fill}>
        <AppText variant="caption" color="muted">
          {t('franchise.contact.phone')}
        </AppText>
        <AppText variant="heading">{phoneText}</AppText>
      </View>
      <Icon name="chevron-forward" size={17} color="muted" />
    </Card>
  );
}
