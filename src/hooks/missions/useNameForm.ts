import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { nameSchema } from '@/services/missions/missionInputs';

export type NameForm = UseFormReturn<{ name: string }>;

/** Creates the form for the name of a mission or a point. */
export const useNameForm = (initialName: string, isNameTaken?: (name: string) => boolean): NameForm =>
  useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(z.object({ name: nameSchema.refine((name) => !isNameTaken?.(name)) })),
  });
