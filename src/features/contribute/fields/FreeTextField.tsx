import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldLimits } from '../../../domain/submission/formSchema';
import { TextField } from './TextField';

type Name =
  | 'name'
  | 'city'
  | 'address'
  | 'sourceLabel'
  | 'halalStatement'
  | 'hoursText'
  | 'note';

interface Props extends Omit<ComponentProps<typeof TextField>, 'label'> {
  name: Name;
}

/** A text field whose label, placeholder and length limit follow from its name. */
export function FreeTextField({ name, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const limits: { minLength?: number; maxLength: number } = fieldLimits[name];
  return (
    <TextField
      name={name}
      label={t(`contribute.fields.${name}`)}
      placeholder={t(`contribute.placeholders.${name}`)}
      errorValues={{ min: limits.minLength, max: limits.maxLength }}
      {...fieldProps}
    />
  );
}
