import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet, type NameSheetProps } from '@/components/forms/NameSheet';
import { MAX_COLLECTION_NAME_LENGTH } from '@/src/utils/limits';

export function CollectionNameSheet(
  props: Omit<NameSheetProps, 'fieldLabel' | 'placeholder' | 'maxLength'>,
): ReactElement {
  const { t } = useTranslation('collections');
  return (
    <NameSheet
      {...props}
      fieldLabel={t('name')}
      placeholder={t('namePlaceholder')}
      maxLength={MAX_COLLECTION_NAME_LENGTH}
    />
  );
}
