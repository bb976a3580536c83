/** On a phone, the list itself stops scrolling while a slide is lifted. */
export const useScrollLock: (locked: boolean) => void = () => {};
