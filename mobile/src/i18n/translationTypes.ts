export interface Resource {
  readonly [key: string]: string | Resource;
}

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Stem}_${PluralForm}` ? `${Stem}_${PluralForm}` : Key;

/** Every English key, with each plural key in all six Arabic forms. */
export type ArabicResource<English> = {
  [Key in keyof English as ArabicKey<Key>]: English[Key] extends string
    ? string
    : ArabicResource<English[Key]>;
};

type Placeholder<Template> = Template extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;

/** A union with one member per string: its dotted key and the names of its parameters. */
type Entry<English, Prefix extends string = ''> = {
  [Key in keyof English & string]: English[Key] extends string
    ? Key extends `${infer Stem}_${PluralForm}`
      ? { key: `${Prefix}${Stem}`; param: 'count' | Placeholder<English[Key]> }
      : { key: `${Prefix}${Key}`; param: Placeholder<English[Key]> }
    : Entry<English[Key], `${Prefix}${Key}.`>;
}[keyof English & string];

type EntryKey<Entries> = Entries extends { key: infer Key extends string } ? Key : never;

type EntryParam<Entries, Key> = Entries extends { key: Key; param: infer Name extends string } ? Name : never;

export type TranslationParams = Record<string, string | number | undefined>;

type ParamArguments<Name extends string> = [Name] extends [never]
  ? [params?: TranslationParams]
  : [params: TranslationParams & { [Key in Name]: Key extends 'count' ? number : string | number }];

export type Translate<English> = <Key extends EntryKey<Entry<English>>>(
  key: Key,
  ...params: ParamArguments<EntryParam<Entry<English>, Key>>
) => string;
