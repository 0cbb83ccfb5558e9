import { getValidQuantity, type CartLine } from './cart';
import { listCommonMonths } from './months';

export type CheckoutBlocker =
  | 'unconfirmedChanges'
  | 'invalidQuantity'
  | 'noCommonMonth'
  | 'noAddress'
  | 'noMonthChosen';

interface CheckoutInput {
  lines: readonly CartLine[];
  addressId: string | undefined;
  chosenMonth: string | null;
  /** Submits only the lines that offer `chosenMonth` and keeps the rest. */
  isSplit: boolean;
}

export interface Checkout {
  /** The lines that a submission holds. */
  lines: CartLine[];
  offeredMonths: string[];
  arrivalMonth: string | null;
  /** The first reason why the cart cannot be submitted. */
  blocker: CheckoutBlocker | null;
}

export function planCheckout({
  lines: cartLines,
  addressId,
  chosenMonth,
  isSplit,
}: CheckoutInput): Checkout {
  const monthLines = cartLines.filter(
    line => chosenMonth !== null && line.months.includes(chosenMonth),
  );
  const lines = isSplit && monthLines.length > 0 ? monthLines : [...cartLines];
  const offeredMonths = listCommonMonths(lines);
  // A single month needs no choice, but never silently replaces the month that the grower chose.
  const defaultMonth =
    offeredMonths.length === 1 ? offeredMonths[0] : undefined;
  const arrivalMonth =
    offeredMonths.find(month => month === (chosenMonth ?? defaultMonth)) ??
    null;

  const checks: [CheckoutBlocker, boolean][] = [
    ['unconfirmedChanges', lines.some(line => line.revision !== undefined)],
    ['invalidQuantity', lines.some(line => getValidQuantity(line) === 0)],
    ['noCommonMonth', offeredMonths.length === 0],
    ['noAddress', addressId === undefined],
    ['noMonthChosen', arrivalMonth === null],
  ];
  const blocker = checks.find(([, isBlocked]) => isBlocked)?.[0] ?? null;
  return { lines, offeredMonths, arrivalMonth, blocker };
}
