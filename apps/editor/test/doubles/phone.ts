import { Platform } from 'react-native';

const fresh = () => ({
  androidApi: 29,
  /** How the user answers the system's questions. `read` may also be `limited`. */
  answers: { read: 'granted', write: 'granted' },
  /** The permissions that have been asked for, in order. */
  asked: [],
  /** What the user chooses in the next picker: `{name, contents, type, modifiedMs?, libraryMs?}`. None cancels. */
  choice: [],
  /** What another app has shared with this one: `{name, contents, type}`. */
  shared: [],
  /** What has been saved: `{name, contents}`. */
  gallery: [],
});

const needsPermission = () => Platform.OS === 'ios' || phone.androidApi < 33;

/** The phone and its user, as the doubles of the native modules see them. */
export const phone = {
  ...fresh(),

  ask(permission) {
    if (needsPermission()) phone.asked.push(permission);
    const granted = phone.holds(permission);
    return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted, expires: 'never' };
  },

  holds: (permission) =>
    !needsPermission() || (phone.asked.includes(permission) && phone.answers[permission] !== 'denied'),

  reset: () => Object.assign(phone, fresh()),
};
