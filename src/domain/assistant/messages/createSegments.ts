import type {ReplySegment} from '../AssistantReply';

export function emphasizeText(text: string): ReplySegment[] {
  return [{text, isEmphasized: true}];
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
