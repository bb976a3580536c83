/**
 * `data` carries a message, whose number is `sent`. `ping` asks whether all is well, and `pong` says so. `again` says
 * that a message is missing.
 */
type Kind = 'data' | 'ping' | 'pong' | 'again';

/** What crosses the WebView's bridge. `page` names one life of the page. `sent` and `heard` count messages. */
export type Envelope = { page: string; kind: Kind; sent: number; heard: number; body: string };

export const seal = ({ page, kind, sent, heard, body }: Envelope): string => `${page} ${kind} ${sent} ${heard}|${body}`;

export function unseal(text: string): Envelope {
  const end = text.indexOf('|');
  const [page = '', kind, sent, heard] = text.slice(0, end).split(' ');
  return { page, kind: kind as Kind, sent: Number(sent), heard: Number(heard), body: text.slice(end + 1) };
}

export type Channel = {
  send(message: string): void;
  receive(envelope: Envelope): void;
  /** Asks the other end what it has. Returns how many pings in a row have brought neither progress nor an all-clear. */
  ping(): number;
  /** Whether the other end is known to have all that was sent. */
  isSettled(): boolean;
};

/**
 * Delivers each message once and in order, over a bridge that keeps order but may lose any of them. It sends again only
 * what the other end has found missing, never after a timeout, so a slow bridge is not given more to carry.
 */
export function createChannel(
  post: (envelope: Omit<Envelope, 'page'>) => void,
  deliver: (message: string) => void,
): Channel {
  const unconfirmed = new Map<number, string>();
  let [sent, heard, idlePings] = [0, 0, 0];
  const say = (kind: Kind): void => post({ kind, sent, heard, body: '' });

  return {
    send(body) {
      unconfirmed.set(++sent, body);
      post({ kind: 'data', sent, heard, body });
    },
    receive(other) {
      for (const number of unconfirmed.keys()) {
        if (number > other.heard) break;
        unconfirmed.delete(number);
        idlePings = 0;
      }
      switch (other.kind) {
        case 'data':
          if (other.sent !== heard + 1) return;
          [heard, idlePings] = [other.sent, 0];
          return deliver(other.body);
        case 'ping':
          return say(other.sent > heard ? 'again' : 'pong');
        case 'pong':
          if (other.sent > heard) return say('again');
          idlePings = 0;
          return;
        case 'again':
          return unconfirmed.forEach((body, number) => post({ kind: 'data', sent: number, heard, body }));
      }
    },
    ping() {
      say('ping');
      return idlePings++;
    },
    isSettled: () => unconfirmed.size === 0,
  };
}

/** The page's end. It ignores what was meant for an earlier page, but tells the app that it is a new one. */
export function createPageChannel(
  page: string,
  post: (text: string) => void,
  deliver: (message: string) => void,
): { send(message: string): void; receive(text: string): void } {
  const channel = createChannel((envelope) => post(seal({ ...envelope, page })), deliver);
  return {
    send: channel.send,
    receive(text) {
      const envelope = unseal(text);
      if (envelope.page === page) channel.receive(envelope);
      else if (envelope.kind === 'ping') channel.receive({ ...envelope, sent: 0, heard: 0 });
    },
  };
}
