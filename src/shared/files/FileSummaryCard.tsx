import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../components/Card';
import { IconTile } from '../components/IconTile';
import { Text } from '../components/Text';
import type { IconComponent } from '../components/types';
import { useAnnouncement } from '../components/useAnnouncement';
import { createStyles, spacing } from '../theme';

interface Figure {
  label: string;
  value: string;
  spokenValue?: string;
}

interface FileSummaryCardProps {
  icon: IconComponent;
  source: string;
  fileName: string;
  headline: string;
  caption: string;
  figures: Figure[];
}

const MIN_FIGURE_WIDTH = 48;

/** What a picked file holds, above the button that stores it. */
export function FileSummaryCard(props: FileSummaryCardProps): ReactElement {
  const { icon, source, fileName, headline, caption, figures } = props;
  const styles = useStyles();
  const minWidth = MIN_FIGURE_WIDTH * useWindowDimensions().fontScale;
  useAnnouncement(`${source}. ${headline}`);

  return (
    <Card style={styles.card}>
      <View style={styles.file}>
        <IconTile icon={icon} />
        <View style={styles.fileLabels}>
          <Text weight="semibold">{source}</Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
        </View>
      </View>
      <View>
        <Text role="heading" variant="largeTitle">
          {headline}
        </Text>
        <Text color="textSecondary">{caption}</Text>
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value, spokenValue = value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${spokenValue}`}
            style={[styles.figure, { minWidth }]}
          >
            <Text variant="headline">{value}</Text>
            <Text variant="footnote" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fileLabels: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  figure: { flexGrow: 1 },
}));
