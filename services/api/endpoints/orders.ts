import { generatedApi } from '../generated';

export const ordersApi = generatedApi.enhanceEndpoints({ endpoints: {} });
