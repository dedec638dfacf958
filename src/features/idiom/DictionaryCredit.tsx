import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DictionaryName } from '@/api/generated/types.gen';
import { DICTIONARY_LICENSE, DICTIONARY_TERMS_URL, formatCreditLine } from '@/core/dictionaries';
import { useTranslate } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { openLink } from '@/ui/links';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface DictionaryCreditProps {
  dictionary: DictionaryName;
  version?: string;
}

/** The credit that the ministry's license requires, with a link to its terms. */
export function DictionaryCredit({ dictionary, version }: DictionaryCreditProps): ReactNode {
  const translate = useTranslate();
  const termsLabel = translate('idiom.credit.terms', { license: DICTIONARY_LICENSE });
  return (
    <View style={styles.credit}>
      <Text language="zh-Hant" accessibilityLanguage="zh-TW">
        {formatCreditLine(dictionary, version)}
      </Text>
      {dictionary === 'quebao' && (
        <Text variant="caption" color="textMuted">
          {translate('idiom.credit.readingsOnly')}
        </Text>
      )}
      <Touchable
        role="link"
        label={termsLabel}
        onPress={() => openLink(DICTIONARY_TERMS_URL)}
        style={[layout.row, styles.link]}
      >
        <Text variant="bodyBold" color="link" style={layout.shrink}>
          {termsLabel}
        </Text>
        <Icon icon={ExternalLink} color="link" size={16} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { gap: spacing.xs },
  link: { minHeight: MIN_TOUCH_SIZE },
});
