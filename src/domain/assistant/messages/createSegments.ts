import type {ReplySegment} from '../AssistantReply';

export function emphasizeText(text: string): ReplySegment[] {
  return [{text, isEmphasized: true}];
}

/** Returns a line for each of items, to follow a sentence. */
export function formatBullets(items: readonly string[]): string {
  return items.map(item => `\n• ${item}`).join('');
}

/** Concatenates parts and merges adjacent segments of the same emphasis. A string is plain text, never markup. */
export function joinSegments(parts: readonly (string | ReplySegment[])[]): ReplySegment[] {
  const segments: ReplySegment[] = [];
  for (const segment of parts.flatMap(part => (typeof part === 'string' ? {text: part, isEmphasized: false} : part))) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isEmphasized === segment.isEmphasized) {
      lastSegment.text += segment.text;
    } else if (segment.text !== '') {
      segments.push({...segment});
    }
  }
  return segments;
}

/** A template tag that builds a message from plain strings and other segments. */
export function createSegments(literals: TemplateStringsArray, ...values: (string | ReplySegment[])[]): ReplySegment[] {
  return joinSegments(literals.flatMap((literal, index) => [literal, values[index] ?? '']));
}
