/** The keys of an English text table, each with any string as its value. */
export type Translation<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string
    ? string
    : Translation<Texts[Key]>;
};
