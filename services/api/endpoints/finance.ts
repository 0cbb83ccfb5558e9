import { generatedApi } from '../generated';

export const financeApi = generatedApi.enhanceEndpoints({ endpoints: {} });
