import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { ColorDot } from '@/shared/components/ColorDot';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingState } from '@/shared/components/LoadingState';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { StackScreen } from '@/shared/components/StackScreen';
import { formatDurationSec } from '@/shared/format/duration';

import { strings } from '../strings';
import { MAX_TAG_COUNT, type Tag, type TagUsageById } from '../tag';
import { useTags } from '../useTags';
import { TagEditorSheet } from './TagEditorSheet';

function formatUsage(usage: TagUsageById[string] | undefined): string {
  if (!usage) return strings.manager.noSessions;
  const duration = formatDurationSec(usage.focusSec);
  return strings.manager.usage(usage.sessionCount, duration);
}

export function TagsScreen({
  usageQuery,
}: {
  usageQuery: UseQueryResult<TagUsageById>;
}): ReactElement {
  const tags = useTags();
  const [editor, setEditor] = useState<{ tag: Tag | null } | null>(null);
  const usageById = usageQuery.data;
  const activeTags = tags.filter((tag) => !tag.archived);
  const archivedTags = tags.filter((tag) => tag.archived);
  const isFull = tags.length >= MAX_TAG_COUNT;
  const creationAction = { label: strings.newTag, onPress: () => setEditor({ tag: null }) };

  function renderRow(tag: Tag): ReactElement {
    return (
      <Row
        key={tag.id}
        title={tag.name}
        subtitle={formatUsage(usageById?.[tag.id])}
        leading={<ColorDot color={tag.color} size={16} />}
        onPress={() => setEditor({ tag })}
      />
    );
  }

  function renderContent(): ReactElement {
    if (usageQuery.isError) return <ErrorState onRetry={usageQuery.refetch} />;
    if (usageQuery.isPending) return <LoadingState />;
    if (tags.length === 0) {
      return <EmptyState icon={TagIcon} {...strings.empty} action={creationAction} />;
    }
    return (
      <>
        {isFull && <Banner message={strings.limitReached} />}
        {activeTags.length > 0 && (
          <Section title={strings.manager.active} detail={strings.manager.count(tags.length)}>
            {activeTags.map(renderRow)}
          </Section>
        )}
        {archivedTags.length > 0 && (
          <Section title={strings.archived} footer={strings.manager.archivedFooter}>
            {archivedTags.map(renderRow)}
          </Section>
        )}
      </>
    );
  }

  return (
    <StackScreen
      title={strings.manager.title}
      parentHref="/settings"
      footer={tags.length > 0 && <Button {...creationAction} icon={Plus} disabled={isFull} />}
    >
      {renderContent()}
      {editor && (
        <TagEditorSheet
          tag={editor.tag}
          sessionCount={(editor.tag && usageById?.[editor.tag.id]?.sessionCount) ?? 0}
          onClose={() => setEditor(null)}
        />
      )}
    </StackScreen>
  );
}
