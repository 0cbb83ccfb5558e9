import { generatedApi } from '../generated';

export const addressesApi = generatedApi.enhanceEndpoints({ endpoints: {} });
