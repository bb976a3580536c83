import { computed } from 'mobx';

/** In an `observer`, reads a value so that only a change to the value draws it again, and not one to what that came from. */
export const narrow = <Value>(read: () => Value): Value => computed(read).get();
