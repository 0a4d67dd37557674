const OPENING_TAG = /<(?:think|thinking|thought|reasoning)>|\[THINK\]/i;
const CLOSING_TAG = /<\/(?:think|thinking|thought|reasoning)>|\[\/THINK\]/i;

/** Removes the reasoning that local models write into their answer. Returns null when it is never closed. */
export function removeReasoning(text: string): string | null {
  const parts = text.split(CLOSING_TAG);
  const lastPart = parts.pop() ?? '';
  if (OPENING_TAG.test(lastPart)) return null;
  // Some chat templates put the opening tag in the prompt, so a part without one is all reasoning.
  const answerParts = parts.map((part) => part.slice(0, OPENING_TAG.exec(part)?.index ?? 0));
  return [...answerParts, lastPart].join('\n').trim();
}
