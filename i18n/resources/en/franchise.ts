export const franchise = {};
