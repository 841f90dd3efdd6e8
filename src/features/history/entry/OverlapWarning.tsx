import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { strings as sessionStrings } from '@/features/sessions/strings';
import { resolveTag } from '@/features/tags/tagLookup';
import { useTagLookup } from '@/features/tags/useTags';
import { Banner } from '@/shared/components/Banner';
import { sessions } from '@/shared/database/schema';
import { useDatabaseQuery } from '@/shared/database/useDatabase';

import { strings } from '../strings';
import { findOverlappingSession } from './entryRepository';
import type { Timing } from './entryRules';
import { formatTimeSpan } from './formatTimeSpan';

interface OverlapWarningProps {
  timing: Timing;
  /** The session being edited. */
  ignoredId?: string;
}

export function OverlapWarning({ timing, ignoredId }: OverlapWarningProps): ReactElement | null {
  const lookup = useTagLookup();
  const { data: other } = useDatabaseQuery({
    queryKey: ['overlappingSession', timing, ignoredId],
    tables: [sessions],
    read: (tx) => findOverlappingSession(tx, timing, ignoredId),
    keepsPreviousData: true,
  });
  if (!other) return null;

  const name = resolveTag(lookup, other.tagId)?.name ?? sessionStrings.untaggedTitle;
  return (
    <Banner
      tone="focus"
      icon={TriangleAlert}
      title={strings.form.overlapTitle}
      message={strings.form.overlap(name, formatTimeSpan(other))}
    />
  );
}
