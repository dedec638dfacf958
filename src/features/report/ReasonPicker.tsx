import type { LucideIcon } from 'lucide-react-native';
import BookX from 'lucide-react-native/icons/book-x';
import Check from 'lucide-react-native/icons/check';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReportReason } from '@/api/generated/types.gen';
import { zReportReason } from '@/api/generated/zod.gen';
import { useTranslate } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { FieldLabel } from './FieldLabel';

const REASON_ICONS: Record<ReportReason, LucideIcon> = {
  wrong_idiom: BookX,
  wrong_reading: Speech,
  factual_error: Newspaper,
  offensive: ShieldAlert,
  other: MessageCircleMore,
};

interface ReasonPickerProps {
  value: ReportReason | null;
  hasError: boolean;
  onChange: (reason: ReportReason) => void;
}

export function ReasonPicker({ value, hasError, onChange }: ReasonPickerProps): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const groupLabel = translate('report.reasonLabel');
  return (
    <View style={styles.picker}>
      <FieldLabel
        label={groupLabel}
        error={hasError ? translate('report.problems.missingReason') : null}
      />
      <View role="radiogroup" aria-label={groupLabel} style={layout.wrappingRow}>
        {zReportReason.options.map((reason) => {
          const isSelected = reason === value;
          const label = translate(`report.reasons.${reason}`);
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              label={label}
              onPress={() => onChange(reason)}
              style={[layout.row, styles.option, isSelected && styles.selected]}
            >
              <Icon
                icon={isSelected ? Check : REASON_ICONS[reason]}
                color={isSelected ? 'onLink' : 'link'}
                size={20}
              />
              <Text
                variant="bodyBold"
                color={isSelected ? 'onLink' : 'text'}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={layout.shrink}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  picker: { gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.chip,
    backgroundColor: palette.primarySurface,
  },
  selected: { backgroundColor: palette.link },
}));
