import { generatedApi } from '../generated';

export const {
  useCreateAddressMutation,
  useDeleteAddressMutation,
  useListAddressesQuery,
  useUpdateAddressMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    listAddresses: {
      providesTags: ['Addresses'],
      extraOptions: { persist: 'private' },
    },
    createAddress: { invalidatesTags: ['Addresses'] },
    updateAddress: { invalidatesTags: ['Addresses'] },
    deleteAddress: { invalidatesTags: ['Addresses'] },
  },
});
