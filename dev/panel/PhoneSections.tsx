import type { PhoneStandIns } from '../standIns/phone';

export function PhoneSections(_props: { phone: PhoneStandIns }) {
  return null;
}
