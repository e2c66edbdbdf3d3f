/** A catalogue with exactly the keys of the English `Messages`. */
export type Translation<Messages> = {
  [Section in keyof Messages]: Record<keyof Messages[Section], string>;
};
