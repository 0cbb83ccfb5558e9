import { generatedApi } from '../generated';

export const catalogueApi = generatedApi.enhanceEndpoints({ endpoints: {} });
