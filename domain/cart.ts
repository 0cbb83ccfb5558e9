import { findQuantityError, type QuantityRule } from './quantity';
import type { Spec } from './spec';

export const MAX_CART_LINES = 50;
export const MAX_LINE_QUANTITY = 100_000;

/** The terms on which a grower can order one spec. */
export interface Offer extends Spec {
  specId: string;
  varietyName: string;
  thumbnailUrl: string | null;
  unit: string;
  /** Null when there is no quote. */
  priceFen: number | null;
  months: string[];
  minQty: number;
  qtyMultiple: number;
}

/** The offer as the grower accepted it, with a quantity. */
export interface CartLine extends Offer {
  priceFen: number;
  /** Null while the typed text is not a whole number. */
  qty: number | null;
  /** Changed terms that await the grower's confirmation; null when the spec is withdrawn. */
  revision?: Offer | null;
}

export function getQuantityRule({ minQty, qtyMultiple }: Offer): QuantityRule {
  return { min: minQty, max: MAX_LINE_QUANTITY, multiple: qtyMultiple };
}

/** Returns null for an offer without a quote. */
export function createCartLine(
  offer: Offer,
  qty: number | null,
): CartLine | null {
  const {
    specId,
    varietyName,
    thumbnailUrl,
    size,
    stage,
    unit,
    priceFen,
    months,
    minQty,
    qtyMultiple,
  } = offer;
  if (priceFen === null) {
    return null;
  }
  return {
    specId,
    varietyName,
    thumbnailUrl,
    size,
    stage,
    unit,
    priceFen,
    months,
    minQty,
    qtyMultiple,
    qty,
  };
}

/** The line's quantity, or 0 while it breaks the offer's rule. */
export function getValidQuantity(line: CartLine): number {
  return findQuantityError(line.qty, getQuantityRule(line)) === null
    ? (line.qty ?? 0)
    : 0;
}

export function getSubtotalFen(line: CartLine): number {
  return getValidQuantity(line) * line.priceFen;
}

export function getTotalFen(lines: readonly CartLine[]): number {
  return lines.reduce((totalFen, line) => totalFen + getSubtotalFen(line), 0);
}

/** Replaces the line of the same spec, or inserts at `index`. A full cart takes no further line. */
export function upsertLine(
  lines: readonly CartLine[],
  line: CartLine,
  index = lines.length,
): CartLine[] {
  if (lines.some(({ specId }) => specId === line.specId)) {
    return lines.map(existingLine =>
      existingLine.specId === line.specId ? line : existingLine,
    );
  }
  return lines.length < MAX_CART_LINES
    ? [...lines.slice(0, index), line, ...lines.slice(index)]
    : [...lines];
}

export function listQuantities(
  lines: readonly CartLine[],
): { qty: number; unit: string }[] {
  return lines.map(line => ({ qty: getValidQuantity(line), unit: line.unit }));
}
