import { z } from 'zod';
import { MAX_REPORT_NOTE, REPORT_REASONS } from './reports.js';
import { typedParagraphs } from './typedInput.js';

export const MAX_STAFF_REASON = 500;

export const reportForm = z.object({
  reason: z.enum(REPORT_REASONS, 'report_reason_required'),
  note: typedParagraphs(MAX_REPORT_NOTE, 'report_note_length').default(''),
});

/** Why staff decide as they do. The person concerned reads it when it goes against them. */
export const reasonForm = z.object({
  reason: z.string('reason_required').trim().min(1, 'reason_required').max(MAX_STAFF_REASON, 'reason_length'),
});
