import { generatedApi } from '../generated';

export const notificationsApi = generatedApi.enhanceEndpoints({
  endpoints: {},
});
