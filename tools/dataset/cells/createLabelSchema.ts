import {z} from 'zod';
import {findSimilarLabel} from '../findSimilarLabel';
import {normalizeLabel} from '../normalizeLabel';

/** Returns a schema that converts a label to its value, ignoring case, spacing and punctuation. */
export function createLabelSchema<const Value>(valuesByLabel: Readonly<Record<string, Value>>, errorMessage: string) {
  const valuesByKey = new Map(Object.entries(valuesByLabel).map(([label, value]) => [normalizeLabel(label), value]));

  return z.string().transform((label, context) => {
    const value = valuesByKey.get(normalizeLabel(label));
    if (value !== undefined) {
      return value;
    }
    const similarLabel = findSimilarLabel(label, Object.keys(valuesByLabel));
    context.addIssue(similarLabel ? `${errorMessage} (closest match: ${similarLabel})` : errorMessage);
    return z.NEVER;
  });
}
