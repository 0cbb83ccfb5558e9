import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useConfirm } from '../../components/sheets/ConfirmProvider';
import { showToast } from '../../components/toast';
import { formatAddressLocation } from '../../domain/address';
import { useDevice } from '../../hooks/useDevice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import { useUserId } from '../../hooks/useUserId';
import {
  useCreateAddressMutation,
  useDeleteAddressMutation,
  useUpdateAddressMutation,
} from '../../services/api/endpoints/addresses';
import { toApiError } from '../../services/api/errors';
import type { AddressRead, AddressWrite } from '../../services/api/generated';
import { detailsChanged } from '../../store/cart';
import { useAppDispatch } from '../../store/hooks';

export interface AddressFormOptions {
  /** The address to edit; omitted for a new one. */
  address?: AddressRead;
  /** Selects the saved address in the cart. */
  isForCart?: boolean;
}

type AddressValues = Required<AddressWrite>;

interface AddressFormState {
  form: UseFormReturn<AddressValues>;
  saveAddress(): Promise<void>;
  confirmDeletion(address: AddressRead): Promise<void>;
  isDeleting: boolean;
}

export function useAddressForm({
  address,
  isForCart,
}: AddressFormOptions): AddressFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const confirm = useConfirm();
  const { createUuid } = useDevice();
  const [createAddress, creation] = useCreateAddressMutation();
  const [updateAddress] = useUpdateAddressMutation();
  const [deleteAddress, { isLoading: isDeleting }] = useDeleteAddressMutation();

  const {
    contact = '',
    phone = '',
    region = '',
    detail = '',
    isDefault = false,
  } = address ?? {};
  const form = useForm<AddressValues>({
    mode: 'onTouched',
    defaultValues: { contact, phone, region, detail, isDefault },
  });
  const handleError = useSubmitErrorHandler(form);

  // Leaving waits for a render, in which the discard guard is lifted.
  const [isFinished, setIsFinished] = useState(false);
  useDiscardGuard(form.formState.isDirty && !isFinished);
  useEffect(() => {
    if (isFinished && isFocused) {
      navigation.goBack();
    }
  }, [isFinished, isFocused, navigation]);

  /** Resending the same values reuses the key, so a lost response does not duplicate the address. */
  const getIdempotencyKey = (values: AddressValues): string => {
    const previous = creation.originalArgs;
    return (
      (shallowEqual(previous?.addressWrite, values) &&
        previous?.['Idempotency-Key']) ||
      createUuid()
    );
  };

  const saveAddress = form.handleSubmit(async addressWrite => {
    const result = await (address
      ? updateAddress({ addressId: address.id, addressWrite })
      : createAddress({
          'Idempotency-Key': getIdempotencyKey(addressWrite),
          addressWrite,
        }));
    if (!result.data) {
      handleError(result.error);
      return;
    }
    if (isForCart) {
      dispatch(detailsChanged({ userId, addressId: result.data.id }));
    }
    showToast({ message: t('addresses.saved') });
    setIsFinished(true);
  });

  const confirmDeletion = async (target: AddressRead): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('addresses.deleteTitle'),
      message: t('addresses.deleteMessage', {
        address: formatAddressLocation(target),
      }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await deleteAddress({ addressId: target.id });
    if (error && toApiError(error).code !== 'notFound') {
      handleError(error);
      return;
    }
    showToast({ message: t('addresses.deleted') });
    setIsFinished(true);
  };

  return { form, saveAddress, confirmDeletion, isDeleting };
}
