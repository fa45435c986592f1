export const SPONSOR_LIMITS = {
  nameLength: 120,
  contactLength: 200,
  noteLength: 1000,
  amountCents: 100_000_00,
  perClass: 1000,
} as const;
