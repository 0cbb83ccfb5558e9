import { generatedApi } from '../generated';

export const {
  useGetContactQuery,
  useCreateApplicationMutation,
  useGetApplicationStatusQuery,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    getContact: { extraOptions: { persist: 'public' } },
    getApplicationStatus: { extraOptions: { persist: 'public' } },
  },
});
