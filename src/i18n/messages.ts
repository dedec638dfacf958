interface PluralForms {
  one: string;
  other: string;
}

/** The shape of a translation of `Source`. Chinese, Korean and Japanese have no plural forms. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string | PluralForms
    ? string
    : Translation<Source[Key]>;
};

export type KeyPath<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Source[Key]>}`;
}[keyof Source & string];
