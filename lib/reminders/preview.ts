import { buildRule, findDraftOccurrences, type DraftContext, type RuleDraft } from './draft';
import type { Occurrence } from './occurrence';
import { explainOccurrence, hasSkippedMonth, type OccurrenceReason } from './occurrence-reason';

const PREVIEW_DATE_COUNT = 3;

export interface RulePreview {
  occurrences: (Occurrence & { reason: OccurrenceReason | null })[];
  hasSkippedMonth: boolean;
}

/** Returns the next three dates of `draft`, each with the reason if it is a surprising one. */
export function previewRule(context: DraftContext, draft: RuleDraft): RulePreview {
  const rule = buildRule(draft);
  return {
    occurrences: findDraftOccurrences(context, draft, PREVIEW_DATE_COUNT).map((occurrence) => ({
      ...occurrence,
      reason: explainOccurrence(rule, occurrence, context.place),
    })),
    hasSkippedMonth: hasSkippedMonth(context.calendar, rule, context.today),
  };
}
