import { generatedApi } from '../generated';

/** A mutation although it is a GET: each call counts, so it is never cached or refetched. */
export const { useVerifyCodeMutation } = generatedApi;
