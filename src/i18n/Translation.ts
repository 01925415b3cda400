import type { en } from './translations/en';

type Messages<Source, PluralForm extends string> = {
  [
    Key in keyof Source as Key extends `${infer Base}_other`
      ? `${Base}_${PluralForm | 'other'}`
      : Key
  ]: Source[Key] extends string ? string : Messages<Source[Key], PluralForm>;
};

/** Every English key. `ExtraPluralForm` names the language's forms beyond `one` and `other`. */
export type Translation<ExtraPluralForm extends string = never> = Messages<
  typeof en,
  ExtraPluralForm
>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
