import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalogQuery } from '@/features/catalog/catalogQuery';
import { DictionaryCredit } from '@/features/idiom/DictionaryCredit';
import { useTranslate } from '@/i18n/translate';
import { Header } from '@/ui/Header';
import { Landscape } from '@/ui/mascots/Landscape';
import { Magpie } from '@/ui/mascots/Magpie';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

const MINISTRY_DICTIONARIES = ['idioms', 'concised'] as const;
// License notices, which are not translated.
const FONT_CREDITS = [
  'TW-Kai 全字庫正楷體 103.1 © 2015, 2018 National Development Council (國家發展委員會), www.cns11643.gov.tw. Open Government Data License 1.0, data.gov.tw/license.',
  'Fredoka © 2016 The Fredoka Project Authors. SIL Open Font License 1.1.',
  'Nunito Sans © 2016 The Nunito Sans Project Authors. SIL Open Font License 1.1.',
  'Lucide © Lucide Contributors. ISC License.',
];

export function AboutScreen(): ReactNode {
  const translate = useTranslate();
  const dictionaryVersions = useQuery(catalogQuery).data?.dictionaryVersions;
  return (
    <Screen>
      <Header hasBackButton title={translate('about.title')} />
      <ScreenBody>
        <Landscape style={styles.picture}>
          <Magpie pose="cheering" size={112} />
        </Landscape>
        <View>
          <Text variant="title" align="center">
            {translate('common.tagline')}
          </Text>
          <Text color="textMuted" align="center">
            {translate('about.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </View>
        <Section title={translate('about.ai.title')}>
          <Text>{translate('about.ai.message')}</Text>
        </Section>
        <Section title={translate('about.data.title')}>
          <Text>{translate('about.data.guest')}</Text>
          <Text>{translate('about.data.account')}</Text>
        </Section>
        <Section title={translate('about.dictionaries')}>
          {MINISTRY_DICTIONARIES.map((dictionary) => (
            <DictionaryCredit
              key={dictionary}
              dictionary={dictionary}
              version={dictionaryVersions?.[dictionary]}
            />
          ))}
        </Section>
        <Section title={translate('about.fonts')}>
          {FONT_CREDITS.map((credit) => (
            <Text key={credit} variant="caption" language="en">
              {credit}
            </Text>
          ))}
        </Section>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { height: 140, alignItems: 'center', justifyContent: 'flex-end' },
});
