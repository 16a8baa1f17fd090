/** 25000 becomes TSh 25,000. */
export function formatAmount(amountTzs: number): string {
  return `TSh ${amountTzs.toLocaleString('en')}`;
}
