import { generatedApi } from '../generated';

export const authApi = generatedApi.enhanceEndpoints({ endpoints: {} });
