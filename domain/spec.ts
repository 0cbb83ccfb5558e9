export const SPEC_SIZES = ['1.7', '2.5', '3.5'] as const;
export const SPEC_STAGES = ['flask', 'seedling', 'mature'] as const;

export interface Spec {
  size: (typeof SPEC_SIZES)[number];
  stage: (typeof SPEC_STAGES)[number];
}
