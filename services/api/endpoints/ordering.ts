import { generatedApi } from '../generated';

export const orderingApi = generatedApi.enhanceEndpoints({ endpoints: {} });
