import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RequestErrorBanner } from '@/components/forms/RequestErrorBanner';
import { ReportReasonField } from '@/components/moderation/ReportReasonField';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useRequestForm } from '@/src/hooks/auth/useRequestForm';
import { useSendReport, type ReportTarget } from '@/src/hooks/moderation/useSendReport';
import { showToast } from '@/src/store/toastStore';
import { MAX_REPORT_TEXT_LENGTH, reportSchema } from '@/src/utils/reportForm';

interface ReportSheetProps {
  target: ReportTarget;
  onClose: () => void;
  onReported?: () => void;
}

/** Open while mounted. */
export function ReportSheet({ target, onClose, onReported }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('feed');
  const sendReport = useSendReport(target);
  const subject = target.clipId ? 'clip' : 'user';
  const name = target.peerName;
  const { form, isSubmitting, requestError, submitForm } = useRequestForm({
    schema: reportSchema,
    defaultValues: { text: '' },
    async sendRequest(values) {
      await sendReport(values);
      showToast({ title: t('report.done'), message: t(`report.${subject}.done`), tone: 'success' });
      onClose();
      onReported?.();
    },
  });

  return (
    <Sheet
      isOpen
      title={t(`report.${subject}.title`, { name })}
      subtitle={t('report.anonymous')}
      hasUnsavedChanges={form.formState.dirtyFields.text}
      onClose={onClose}
      footer={
        <>
          <RequestErrorBanner error={requestError} onRetry={submitForm} />
          <Button label={t('report.submit')} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <ReportReasonField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="text"
        label={t('report.details')}
        hint={t('report.optional')}
        placeholder={t('report.placeholder')}
        characterLimit={MAX_REPORT_TEXT_LENGTH}
        multiline
      />
    </Sheet>
  );
}
