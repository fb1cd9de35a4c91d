/**
 * The shape that a Chinese catalogue must have: every key of the English one,
 * except the `_one` plural forms, which Chinese does not have.
 */
export type Translation<Catalog> = {
  [
    Key in keyof Catalog as Key extends `${string}_one` ? never : Key
  ]: Catalog[Key] extends string ? string : Translation<Catalog[Key]>;
};
