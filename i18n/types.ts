/** The Chinese counterpart of an English section: the same keys, less the `_one` plurals that Chinese lacks. */
export type Translation<Section> = {
  [Key in keyof Section as Key extends `${string}_one` ? never : Key]: Section[Key] extends string
    ? string
    : Translation<Section[Key]>;
};
