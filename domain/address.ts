import { formatPhoneNumber } from './phone';

export interface Address {
  contact: string;
  phone: string;
  region: string;
  detail: string;
}

export function formatAddressContact({ contact, phone }: Address): string {
  return `${contact} · ${formatPhoneNumber(phone)}`;
}

export function formatAddressLocation({ region, detail }: Address): string {
  return `${region} · ${detail}`;
}
