import { generatedApi } from '../generated';

export const { useSignInMutation } = generatedApi;
