import {
  createCartLine,
  getQuantityRule,
  MAX_CART_LINES,
  type CartLine,
  type Offer,
} from './cart';
import { roundUpQuantity } from './quantity';
import type { Spec } from './spec';

export interface PastLine extends Spec {
  specId: string;
  varietyName: string;
  qty: number;
  priceFen: number;
}

export type ReorderRemark = { line: PastLine } & (
  | { kind: 'unavailable' | 'cartFull' }
  | { kind: 'price'; newPriceFen: number }
  | { kind: 'rounded' | 'replaced'; qty: number }
);

export interface ReorderPlan {
  lines: CartLine[];
  /** Everything that differs from the past request, or overwrites the cart. */
  remarks: ReorderRemark[];
}

/** Rebuilds a past request's lines on today's terms. */
export function planReorder(
  pastLines: readonly PastLine[],
  offers: readonly Offer[],
  cartLines: readonly CartLine[],
): ReorderPlan {
  const plan: ReorderPlan = { lines: [], remarks: [] };
  let freeLineCount = MAX_CART_LINES - cartLines.length;
  for (const line of pastLines) {
    const offer = offers.find(
      ({ specId, months }) => specId === line.specId && months.length > 0,
    );
    const qty = offer
      ? roundUpQuantity(line.qty, getQuantityRule(offer))
      : line.qty;
    const newLine = offer && createCartLine(offer, qty);
    const existingLine = cartLines.find(({ specId }) => specId === line.specId);
    if (!newLine || (!existingLine && freeLineCount === 0)) {
      plan.remarks.push({ kind: newLine ? 'cartFull' : 'unavailable', line });
      continue;
    }
    plan.lines.push(newLine);
    if (!existingLine) {
      freeLineCount -= 1;
    } else if (existingLine.qty !== qty) {
      plan.remarks.push({ kind: 'replaced', line, qty });
    }
    if (newLine.priceFen !== line.priceFen) {
      plan.remarks.push({ kind: 'price', line, newPriceFen: newLine.priceFen });
    }
    if (qty !== line.qty) {
      plan.remarks.push({ kind: 'rounded', line, qty });
    }
  }
  return plan;
}
