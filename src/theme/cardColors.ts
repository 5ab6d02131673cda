export interface CardColors {
  gradient: readonly [string, string];
  text: string;
  textSecondary: string;
}

/** A payment card looks the same in both themes. */
export const cardColors = {
  virtual: { gradient: ['#087347', '#02301C'], text: '#FFFFFF', textSecondary: '#CBE8D6' },
  physical: { gradient: ['#475569', '#172033'], text: '#FFFFFF', textSecondary: '#DDE5EE' },
  frozen: { gradient: ['#EFF6FF', '#A9CDF8'], text: '#172F5C', textSecondary: '#1E3A8A' },
  unactivated: { gradient: ['#F1F5F9', '#BCC7D6'], text: '#0F172A', textSecondary: '#334155' },
} satisfies Record<string, CardColors>;
