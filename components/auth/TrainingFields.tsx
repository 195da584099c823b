import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TrainingStyleGrid } from '@/components/auth/TrainingStyleGrid';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MAX_GOAL_LENGTH, type ProfileValues } from '@/src/utils/accountSchemas';

interface TrainingFieldsProps {
  control: Control<ProfileValues>;
  isStylesLabelHidden?: boolean;
}

export function TrainingFields({
  control,
  isStylesLabelHidden,
}: TrainingFieldsProps): ReactElement {
  const { t } = useTranslation('auth');
  const { field: stylesField } = useController({ control, name: 'styles' });
  const { field: unitsField } = useController({ control, name: 'units' });
  return (
    <>
      <Field label={t('profile.styles')} isLabelHidden={isStylesLabelHidden}>
        <TrainingStyleGrid value={stylesField.value} onChange={stylesField.onChange} />
      </Field>
      <FormTextField
        control={control}
        name="goals"
        label={t('profile.goal')}
        placeholder={t('profile.goalPlaceholder')}
        characterLimit={MAX_GOAL_LENGTH}
        multiline
      />
      <Field label={t('profile.units')}>
        <SegmentedControl
          variant="accent"
          label={t('profile.units')}
          options={[
            { value: 'kg', label: t('profile.kg') },
            { value: 'lb', label: t('profile.lb') },
          ]}
          value={unitsField.value}
          onChange={unitsField.onChange}
        />
      </Field>
    </>
  );
}
