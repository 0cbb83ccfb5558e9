import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import {
  ControlledTextField,
  PhoneField,
} from '../../components/forms/ControlledTextField';
import { RegionField } from '../../components/forms/RegionField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { IconAction } from '../../components/IconAction';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAddressForm, type AddressFormOptions } from './useAddressForm';

const MAX_CONTACT_LENGTH = 50;
const MAX_DETAIL_LENGTH = 200;

export function AddressForm({
  address,
  isForCart,
}: AddressFormOptions): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { form, saveAddress, confirmDeletion, isDeleting } = useAddressForm({
    address,
    isForCart,
  });
  const { control } = form;
  return (
    <Screen
      header={
        <BackHeader
          title={t(address ? 'addresses.edit' : 'addresses.add')}
          actions={
            address && (
              <IconAction
                icon="trash-outline"
                color="error"
                label={t('addresses.delete')}
                onPress={() => confirmDeletion(address)}
                disabled={isOffline || isDeleting}
                testID="delete-address"
              />
            )
          }
        />
      }
      footer={
        <SubmitButton
          title={t('common.save')}
          onPress={saveAddress}
          loading={form.formState.isSubmitting}
          testID="save-address"
        />
      }
      testID="address-form-screen"
    >
      <ScrollContent>
        <ControlledTextField
          control={control}
          name="contact"
          label={t('addresses.contact')}
          rules={{
            validate: text =>
              text.trim() !== '' || t('addresses.contactRequired'),
          }}
          maxLength={MAX_CONTACT_LENGTH}
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
          testID="address-contact"
        />
        <PhoneField
          control={control}
          name="phone"
          label={t('addresses.phone')}
          testID="address-phone"
        />
        <RegionField
          control={control}
          name="region"
          label={t('addresses.region')}
          testID="address-region"
        />
        <ControlledTextField
          control={control}
          name="detail"
          label={t('addresses.detail')}
          placeholder={t('addresses.detailPlaceholder')}
          rules={{
            validate: text =>
              text.trim() !== '' || t('addresses.detailRequired'),
          }}
          maxLength={MAX_DETAIL_LENGTH}
          autoComplete="street-address"
          multiline
          testID="address-detail"
        />
        <RowCard>
          <Controller
            control={control}
            name="isDefault"
            render={({ field }) => (
              <SwitchRow
                label={t('addresses.makeDefault')}
                hint={t('addresses.defaultHint')}
                value={field.value}
                onChange={field.onChange}
                testID="address-default"
              />
            )}
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
