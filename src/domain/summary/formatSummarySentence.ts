import {joinDefined} from '../text/joinDefined';
import type {LocaleSummary, ServiceSummary} from './summarizeLocale';

function formatService({day, time, deviceTime, tags}: ServiceSummary): string {
  return [joinDefined([day, time, deviceTime], ' '), ...tags].join(', ');
}

/** Returns a summary as one sentence, for screen readers. */
export function formatSummarySentence({name, area, distance, nextService, missingServiceText}: LocaleSummary): string {
  return joinDefined([name, area, distance?.text, nextService ? formatService(nextService) : missingServiceText], ', ');
}
