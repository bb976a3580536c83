/** The fields of a message that may hold a file's bytes, as `{ base64 }`. */
const CARRIERS = ['request', 'result'] as const;

type Carrying = Partial<Record<(typeof CARRIERS)[number], { base64?: string } | null>>;

/**
 * A message as text: its JSON, then a line break and its bytes, if it has any. Inside the JSON each end would scan
 * every character of them for escapes. JSON holds no line break of its own.
 */
export function toWire(message: object): string {
  for (const field of CARRIERS) {
    const carrier = (message as Carrying)[field];
    if (typeof carrier?.base64 !== 'string') continue;
    return `${JSON.stringify({ ...message, [field]: { ...carrier, base64: '' } })}\n${carrier.base64}`;
  }
  return JSON.stringify(message);
}

export function fromWire<Message extends object>(text: string): Message {
  const end = text.indexOf('\n');
  if (end < 0) return JSON.parse(text) as Message;
  const message = JSON.parse(text.slice(0, end)) as Carrying;
  (message.request ?? message.result)!.base64 = text.slice(end + 1);
  return message as Message;
}
