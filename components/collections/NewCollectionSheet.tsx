import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionNameSheet } from '@/components/collections/CollectionNameSheet';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { Collection, CollectionKind } from '@/src/types/library';

const KINDS: CollectionKind[] = ['highlight', 'transformation'];

interface NewCollectionSheetProps {
  submitLabel: string;
  onSubmit: (fields: Pick<Collection, 'name' | 'kind'>) => unknown;
  onClose: () => void;
}

export function NewCollectionSheet({
  onSubmit,
  ...sheetProps
}: NewCollectionSheetProps): ReactElement {
  const { t } = useTranslation('collections');
  const [kind, setKind] = useState<CollectionKind>('highlight');
  return (
    <CollectionNameSheet
      {...sheetProps}
      title={t('newCollection')}
      onSubmit={(name) => onSubmit({ name, kind })}
    >
      <Field label={t('kind')}>
        <SegmentedControl
          label={t('kind')}
          variant="accent"
          options={KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <Text variant="caption" color="textMuted">
          {t(`kindHints.${kind}`)}
        </Text>
      </Field>
    </CollectionNameSheet>
  );
}
