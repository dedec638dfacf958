import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Story } from '@/core/stories';
import { useTranslate } from '@/i18n/translate';
import { layout } from '@/ui/layout';
import { Magpie } from '@/ui/mascots/Magpie';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

export function ImageHeader({ story }: { story: Story }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const { headline, summary } = story;
  return (
    <View style={styles.header}>
      <View style={styles.brandRow}>
        <View style={[layout.center, styles.logo]}>
          <Magpie size={44} />
        </View>
        <View style={layout.fill}>
          <View style={layout.row}>
            <Text variant="title" color="highlight" language="zh-Hant">
              鵲報
            </Text>
            <Text variant="title" color="highlight" language="en">
              Quebao
            </Text>
          </View>
          <Text color="onPrimaryMuted">{translate('common.tagline')}</Text>
        </View>
        <View style={styles.dateBadge}>
          <Text variant="bodyBold" color="onPrimary">
            {story.date.replaceAll('-', '.')} · {translate(`news.categories.${story.category}`)}
          </Text>
        </View>
      </View>
      <Text
        variant="display"
        color="onPrimary"
        language={headline.language}
        style={styles.headline}
      >
        {headline.text}
      </Text>
      <Text
        variant="bodyLarge"
        color="onPrimaryMuted"
        language={summary.language}
        style={styles.summary}
      >
        {summary.text}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  header: {
    gap: spacing.sm,
    padding: spacing.xl,
    borderBottomLeftRadius: spacing.xxl,
    borderBottomRightRadius: spacing.xxl,
    backgroundColor: palette.primary,
  },
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  logo: { width: 52, height: 52, borderRadius: radius.chip, backgroundColor: palette.sky },
  dateBadge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
    backgroundColor: palette.primaryDark,
  },
  headline: { marginTop: spacing.md, lineHeight: 37 },
  summary: { lineHeight: 26 },
}));
