import type { RuleDraft } from '@/lib/reminders/draft';

export interface RuleFieldProps {
  rule: RuleDraft;
  onChange(change: Partial<RuleDraft>): void;
}
