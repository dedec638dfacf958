import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_REPORT_TEXT_LENGTH } from '@/core/reports';
import { countCodePoints } from '@/core/text';
import { useTranslate } from '@/i18n/translate';
import { layout } from '@/ui/layout';
import { LengthCounter, TextField } from '@/ui/TextField';

import { FieldLabel } from './FieldLabel';

// The field scrolls instead of growing, so the send button stays above the keyboard.
const WINDOW_HEIGHT_RATIO = 0.12;

interface DetailsFieldProps {
  text: string;
  onChange: (text: string) => void;
}

export function DetailsField({ text, onChange }: DetailsFieldProps): ReactNode {
  const translate = useTranslate();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const label = translate('report.textLabel');
  const length = countCodePoints(text);
  const limit = MAX_REPORT_TEXT_LENGTH;
  return (
    <>
      <View style={[layout.row, styles.labelRow]}>
        <FieldLabel
          label={label}
          error={length > limit ? translate('report.problems.textTooLong', { limit }) : null}
        />
        <LengthCounter length={length} limit={limit} />
      </View>
      <TextField
        multiline
        label={label}
        placeholder={translate('report.textPlaceholder')}
        text={text}
        onChangeText={onChange}
        style={{ minHeight: height, maxHeight: height }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  labelRow: { justifyContent: 'space-between' },
});
