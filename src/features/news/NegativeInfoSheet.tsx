import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '@/i18n/translate';
import { useSettings } from '@/storage/settings';
import { Button } from '@/ui/Button';
import { Crow } from '@/ui/mascots/Crow';
import { Landscape } from '@/ui/mascots/Landscape';
import { navigateBack } from '@/ui/navigation';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export function NegativeInfoSheet(): ReactNode {
  const translate = useTranslate();
  const studentMode = useSettings((settings) => settings.studentMode);
  if (studentMode) return <Redirect href="/" />;
  return (
    <Sheet
      title={translate('news.negativeInfo.title')}
      footer={<Button label={translate('common.gotIt')} onPress={navigateBack} />}
    >
      <Landscape style={styles.picture}>
        <Crow size={108} />
      </Landscape>
      <Text>{translate('news.negativeInfo.message')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { height: 132, alignItems: 'center', justifyContent: 'flex-end' },
});
