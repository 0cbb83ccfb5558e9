/** Groups the digits of a non-negative integer in thousands: 5000 gives "5,000". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** The absolute amount in yuan, without sign or currency: -125000 gives "1,250.00". */
export function formatYuanDigits(fen: number): string {
  const absoluteFen = Math.abs(fen);
  const fraction = absoluteFen % 100;
  return `${formatInteger((absoluteFen - fraction) / 100)}.${String(fraction).padStart(2, '0')}`;
}

export function getAmountSign(fen: number, showsPlus: boolean): string {
  if (fen < 0) {
    return '−';
  }
  return showsPlus && fen > 0 ? '+' : '';
}

export function formatYuan(fen: number): string {
  return `${getAmountSign(fen, false)}¥${formatYuanDigits(fen)}`;
}
