import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { deviceStorage } from '../../services/core/deviceStorage';
import { useMember } from '../core/useMember';

const draftSchema = z.object({ stars: z.number(), text: z.string() });

export type ReviewDraft = z.infer<typeof draftSchema>;

function useDraftKey(productId: string): string {
  return `reviewDraft:${useMember().id}:${productId}`;
}

/** The draft that a terminated process left behind: null if there is none, and undefined while it is being read. */
export function useRecoveredDraft(productId: string): ReviewDraft | null | undefined {
  const key = useDraftKey(productId);
  const { data, isError } = useQuery({
    queryKey: [key],
    queryFn: async () => draftSchema.nullable().parse(JSON.parse((await deviceStorage.getItem(key)) ?? 'null')),
    staleTime: 'static',
    gcTime: 0,
  });
  return isError ? null : data;
}

/** Stores the draft until the editor closes, because the system can terminate the app while the camera is open. */
export function useDraftBackup(productId: string, { stars, text }: ReviewDraft, hasChanges: boolean): void {
  const key = useDraftKey(productId);
  useEffect(() => {
    void (hasChanges ? deviceStorage.setItem(key, JSON.stringify({ stars, text })) : deviceStorage.removeItem(key));
  }, [key, stars, text, hasChanges]);
  useEffect(() => () => void deviceStorage.removeItem(key), [key]);
}
