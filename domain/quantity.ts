export interface QuantityRule {
  min: number;
  max: number;
  multiple: number;
}

export type QuantityError =
  'notInteger' | 'belowMin' | 'aboveMax' | 'notMultiple';

const DIGITS_PATTERN = /^\d+$/;
/** A separator followed by any other digit count may be a decimal comma, so it is not accepted. */
const GROUPED_DIGITS_PATTERN = /^\d{1,3}([, ]\d{3})+$/;

/** Reads a whole number as people type it ("５０００", "5,000"); null for anything else. */
export function parseQuantity(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  if (
    DIGITS_PATTERN.test(normalizedText) ||
    GROUPED_DIGITS_PATTERN.test(normalizedText)
  ) {
    return Number(normalizedText.replace(/[, ]/g, ''));
  }
  return null;
}

export function findQuantityError(
  quantity: number | null,
  rule: QuantityRule,
): QuantityError | null {
  if (quantity === null) {
    return 'notInteger';
  }
  if (quantity < rule.min) {
    return 'belowMin';
  }
  if (quantity > rule.max) {
    return 'aboveMax';
  }
  return quantity % rule.multiple === 0 ? null : 'notMultiple';
}

/** The smallest valid quantity that is not below `quantity`, or the largest valid one. */
export function roundUpQuantity(
  quantity: number,
  { min, max, multiple }: QuantityRule,
): number {
  const roundedQuantity =
    Math.ceil(Math.max(quantity, min) / multiple) * multiple;
  return Math.min(roundedQuantity, Math.floor(max / multiple) * multiple);
}

/** The next valid quantity in `direction`, or the bound when there is none. */
export function stepQuantity(
  quantity: number | null,
  direction: 1 | -1,
  rule: QuantityRule,
): number {
  const offset = direction === 1 ? 1 : -rule.multiple;
  return roundUpQuantity((quantity ?? 0) + offset, rule);
}
