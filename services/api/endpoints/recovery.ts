import { generatedApi } from '../generated';

export const {
  useChangePasswordMutation,
  useDeleteAccountMutation,
  useGetDeletionBlockersQuery,
  useRecoverAccountMutation,
  useRequestResetCodeMutation,
  useResetPasswordMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    getDeletionBlockers: { providesTags: ['Account', 'Orders', 'Requests'] },
  },
});
