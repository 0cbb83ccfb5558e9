import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import {
  ControlledTextField,
  PhoneField,
} from '../../components/forms/ControlledTextField';
import { RegionField } from '../../components/forms/RegionField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useDevice } from '../../hooks/useDevice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import { useCreateApplicationMutation } from '../../services/api/endpoints/franchise';
import type { ApplicationCreate } from '../../services/api/generated';
import { layout } from '../../styles/layout';

const MAX_LINE_LENGTH = 100;
const MAX_MESSAGE_LENGTH = 500;

export function JoinForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createUuid } = useDevice();
  const [createApplication] = useCreateApplicationMutation();
  const form = useForm<Required<ApplicationCreate>>({
    mode: 'onTouched',
    defaultValues: { name: '', phone: '', region: '', scale: '', message: '' },
  });
  const { control, formState } = form;
  const handleSubmitError = useSubmitErrorHandler(form);
  useDiscardGuard(formState.isDirty);

  // The server recognises a repeat by its content, so a retry needs no earlier key.
  const submitForm = form.handleSubmit(applicationCreate =>
    createApplication({ applicationCreate, 'Idempotency-Key': createUuid() })
      .unwrap()
      .catch(handleSubmitError),
  );

  return (
    <Screen
      header={<BackHeader title={t('franchise.join.title')} />}
      footer={
        <SubmitButton
          title={t('franchise.join.submit')}
          loading={formState.isSubmitting}
          onPress={submitForm}
          testID="join-submit"
        />
      }
      testID="join-screen"
    >
      <ScrollContent>
        <AppText color="muted">{t('franchise.join.introduction')}</AppText>
        <ControlledTextField
          control={control}
          name="name"
          label={t('franchise.join.name')}
          rules={{
            validate: name =>
              name.trim() !== '' || t('franchise.join.errors.name'),
          }}
          maxLength={MAX_LINE_LENGTH}
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
          testID="join-name"
        />
        <PhoneField
          control={control}
          name="phone"
          label={t('franchise.join.phone')}
          testID="join-phone"
        />
        <RegionField
          control={control}
          name="region"
          label={t('franchise.join.region')}
          testID="join-region"
        />
        <ControlledTextField
          control={control}
          name="scale"
          label={t('franchise.join.scale')}
          placeholder={t('franchise.join.scalePlaceholder')}
          rules={{
            validate: scale =>
              scale.trim() !== '' || t('franchise.join.errors.scale'),
          }}
          maxLength={MAX_LINE_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('message')}
          testID="join-scale"
        />
        <ControlledTextField
          control={control}
          name="message"
          label={t('franchise.join.message')}
          placeholder={t('franchise.join.messagePlaceholder')}
          rules={{
            maxLength: {
              value: MAX_MESSAGE_LENGTH,
              message: t('franchise.join.errors.message', {
                maximum: MAX_MESSAGE_LENGTH,
              }),
            },
          }}
          multiline
          testID="join-message"
        />
        <View>
          <AppText variant="caption" color="muted">
            {t('franchise.join.privacyNote')}
          </AppText>
          <View style={layout.buttonRow}>
            <Button
              title={t('legal.privacy.title')}
              variant="link"
              onPress={() => navigation.navigate('Privacy')}
              testID="join-privacy"
            />
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}
