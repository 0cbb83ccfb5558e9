/** The keys of an English resource, less the singular forms that Chinese does not have. */
export type ChineseResource<English> = {
  [
    Key in keyof English as Key extends `${string}_one` ? never : Key
  ]: English[Key] extends string ? string : ChineseResource<English[Key]>;
};
