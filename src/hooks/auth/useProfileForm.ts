import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { profileSchema, type ProfileValues } from '@/src/utils/accountSchemas';

export function useProfileForm(defaultValues: ProfileValues): UseFormReturn<ProfileValues> {
  return useForm({ resolver: zodResolver(profileSchema), defaultValues });
}
