import { PaymentFailure } from './PaymentService';

const BESIDE_THE_PAGE = '/api';
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function parse(address: string, page: string | undefined): URL {
  try {
    return new URL(address, page);
  } catch {
    throw new PaymentFailure('no-backend');
  }
}

/** The address to put before a route. `page` is the web build's own, which a phone has not. */
export function backendAddress(setting: string | undefined, page: string | undefined): string {
  const { protocol, hostname, origin, pathname } = parse(setting || BESIDE_THE_PAGE, page);
  const safe = protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname));
  if (!safe) throw new PaymentFailure('insecure-backend');
  return origin + pathname.replace(/\/+$/, '');
}
