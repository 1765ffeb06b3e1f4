import { LIMITS } from '../../../src/services/api/limits';

/** A Tuesday afternoon, shortly before the user's next drive. */
export const NOW = new Date('2027-03-09T15:12:00-06:00');

export interface Dataset {
  /** Both formatters keep their argument as a prefix, so one locator matches in every dataset. */
  formatName(name: string): string;
  formatTitle(title: string): string;
  riderCount: number;
  /** How many rows the signup sheet and the packing list have at least. */
  minRowCount: number;
  schoolRunEndDate: string;
}

const padToLimit = (text: string, padding: string) => text.padEnd(LIMITS.Name.maxLength, padding);

export const DATASETS = {
  typical: {
    formatName: (name) => name,
    formatTitle: (title) => title,
    riderCount: 3,
    minRowCount: 0,
    schoolRunEndDate: '2027-04-16',
  },
  extreme: {
    formatName: (name) => padToLimit(name, ' Featherstonehaugh-Montgomery-Oyelaran'),
    formatTitle: (title) => padToLimit(title, ' Northwestern Interscholastic Championships'),
    riderCount: 8,
    minRowCount: 500,
    // 250 weekdays, each with two drives.
    schoolRunEndDate: '2028-03-17',
  },
} satisfies Record<string, Dataset>;

/** Repeats `rows` until there are `minRowCount` of them. */
export function repeatRows<Row>(rows: Row[], { minRowCount }: Dataset): Row[] {
  return Array.from({ length: Math.max(rows.length, minRowCount) }, (_, index) => rows[index % rows.length]!);
}
