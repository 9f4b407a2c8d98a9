import { useController, useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActiveLanguage } from './LanguageTabs';
import { TextField, type TextFieldProps } from './TextField';

type PolishRequirement = 'always' | 'toPublish';

interface LocalizedFieldProps extends Pick<
  TextFieldProps,
  'name' | 'label' | 'hint' | 'rowCount' | 'maxLength'
> {
  /** `toPublish` applies only while the form's `status` value is `published`. */
  requirePolish?: PolishRequirement;
}

function createPolishRules(requirement?: PolishRequirement): TextFieldProps['rules'] {
  return {
    validate: (text: string, values: FieldValues) => {
      if (!requirement || text.trim() !== '') {
        return true;
      }
      if (requirement === 'always') {
        return 'required';
      }
      return values.status === 'published' ? 'required_to_publish' : true;
    },
  };
}

/** Edits one `Localized` form value in the language of the enclosing `LanguageTabs`. */
export function LocalizedField({ requirePolish, ...fieldProps }: LocalizedFieldProps) {
  const language = useActiveLanguage();
  const polishRules = createPolishRules(requirePolish);
  if (language === 'pl') {
    return (
      <TextField {...fieldProps} name={`${fieldProps.name}.pl`} lang="pl" rules={polishRules} />
    );
  }
  return <TranslationField {...fieldProps} key={language} polishRules={polishRules} />;
}

function TranslationField({
  name,
  hint,
  polishRules,
  ...fieldProps
}: LocalizedFieldProps & { polishRules: TextFieldProps['rules'] }) {
  const { t } = useTranslation();
  const language = useActiveLanguage();
  const polishText: string = useWatch({ name: `${name}.pl` });
  // Keeps the Polish value validated while its input is not rendered.
  useController({ name: `${name}.pl`, rules: polishRules });

  const polishSource = polishText.trim() && (
    <>
      {t('translation.polishSource')} <span lang="pl">{polishText}</span>
    </>
  );
  return (
    <TextField
      {...fieldProps}
      name={`${name}.${language}`}
      lang={language}
      hint={polishSource || hint}
    />
  );
}
