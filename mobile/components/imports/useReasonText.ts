import type { ImportReason } from '@debei/core/import-reasons';
import type { Category } from '@debei/core/vocabulary';
import { useTranslation } from 'react-i18next';

export function useReasonText(): (reason: ImportReason) => string {
  const { t } = useTranslation();
  return ({ code, field, value = '' }) =>
    t(`imports.reasons.${code}`, {
      value: code === 'inferred' ? t(`vocabulary.category.${value as Category}`) : value,
      field: field ? t(`imports.fields.${field}`) : '',
    });
}
