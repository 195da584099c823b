import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Presents its skeletons to a screen reader as one "Loading" element. */
export function SkeletonGroup(viewProps: ViewProps): ReactElement {
  const { t } = useTranslation('common');
  return <View accessible role="progressbar" aria-label={t('loading')} {...viewProps} />;
}
