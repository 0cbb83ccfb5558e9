import {
  createCartLine,
  getQuantityRule,
  type CartLine,
  type Offer,
} from './cart';
import { findQuantityError } from './quantity';

export type LineChange =
  | { kind: 'withdrawn' }
  | { kind: 'noQuote' }
  | { kind: 'price'; oldPriceFen: number; newPriceFen: number }
  | { kind: 'months'; oldMonths: string[]; newMonths: string[] }
  | { kind: 'quantityRule'; minQty: number; qtyMultiple: number };

/** The differences between a line and today's offer that affect what the grower chose. */
export function listLineChanges(
  line: CartLine,
  offer: Offer | null,
  arrivalMonth: string | null,
): LineChange[] {
  if (offer === null) {
    return [{ kind: 'withdrawn' }];
  }
  if (offer.priceFen === null) {
    return [{ kind: 'noQuote' }];
  }
  const changes: LineChange[] = [];
  if (offer.priceFen !== line.priceFen) {
    changes.push({
      kind: 'price',
      oldPriceFen: line.priceFen,
      newPriceFen: offer.priceFen,
    });
  }
  if (
    arrivalMonth !== null &&
    line.months.includes(arrivalMonth) &&
    !offer.months.includes(arrivalMonth)
  ) {
    changes.push({
      kind: 'months',
      oldMonths: line.months,
      newMonths: offer.months,
    });
  }
  const hasNewRule =
    offer.minQty !== line.minQty || offer.qtyMultiple !== line.qtyMultiple;
  if (
    hasNewRule &&
    findQuantityError(line.qty, getQuantityRule(offer)) !== null
  ) {
    changes.push({
      kind: 'quantityRule',
      minQty: offer.minQty,
      qtyMultiple: offer.qtyMultiple,
    });
  }
  return changes;
}

/** Takes over today's offer when nothing that the grower chose is affected, and otherwise holds it for confirmation. */
export function reviseLine(
  line: CartLine,
  offer: Offer | null,
  arrivalMonth: string | null,
): CartLine {
  const isUnaffected = listLineChanges(line, offer, arrivalMonth).length === 0;
  return (
    (isUnaffected && offer && createCartLine(offer, line.qty)) || {
      ...line,
      revision: offer,
    }
  );
}

/** Takes over each held revision that no longer affects the chosen month or quantity. */
export function recheckRevisions(
  lines: readonly CartLine[],
  arrivalMonth: string | null,
): CartLine[] {
  return lines.map(line =>
    line.revision ? reviseLine(line, line.revision, arrivalMonth) : line,
  );
}

/** Applies every revision. Withdrawn and unquoted lines leave the cart, and quantities stay as typed. */
export function acceptRevisions(lines: readonly CartLine[]): CartLine[] {
  return lines.flatMap(line => {
    if (line.revision === undefined) {
      return [line];
    }
    return (line.revision && createCartLine(line.revision, line.qty)) ?? [];
  });
}
